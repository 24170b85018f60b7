import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Mailer } from './auth/mailer';
import type { CoachModel } from './coach/model/coachModel';
import type { Transcriber } from './coach/model/transcriber';
import type { PageFetcher } from './recipes/pageFetcher';

/** The dependencies that an entry point passes to the routes. */
export interface Services {
  pool: Pool;
  logger: Logger;
  mailer: Mailer;
  /** Null when no model is configured. */
  coachModel: CoachModel | null;
  /** Null when no transcriber is configured. */
  transcriber: Transcriber | null;
  pageFetcher: PageFetcher;
  mediaDirectory: string;
  getNow: () => Date;
}
