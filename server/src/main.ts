import { createSmtpMailer } from './auth/mailer';
import { createHttpCoachModel } from './coach/model/httpCoachModel';
import { createHttpTranscriber } from './coach/model/transcriber';
import { getCoachModelEndpoint, getTranscriberEndpoint, readSettings } from './config';
import { createApp } from './createApp';
import { createPool } from './db/pool';
import { createLogger } from './logger';
import { createPageFetcher } from './recipes/pageFetcher';
import { runCommand } from './runCommand';
import type { Services } from './services';
import { startServer } from './startServer';

runCommand(async () => {
  const settings = readSettings(process.env);
  const coachModelEndpoint = getCoachModelEndpoint(settings);
  const transcriberEndpoint = getTranscriberEndpoint(settings);
  const logger = createLogger(settings.LOG_LEVEL);
  const services: Services = {
    pool: createPool(settings.DATABASE_URL, logger),
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    coachModel: coachModelEndpoint && createHttpCoachModel(coachModelEndpoint),
    transcriber: transcriberEndpoint && createHttpTranscriber(transcriberEndpoint),
    pageFetcher: createPageFetcher(),
    mediaDirectory: settings.MEDIA_DIRECTORY,
    getNow: () => new Date(),
  };
  await startServer(createApp(services, settings.TRUSTED_PROXY_COUNT), services, settings.HOST, settings.PORT);
});
