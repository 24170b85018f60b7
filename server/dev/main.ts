import { createHttpCoachModel } from '../src/coach/model/httpCoachModel';
import { createHttpTranscriber } from '../src/coach/model/transcriber';
import { getCoachModelEndpoint, getTranscriberEndpoint, readSettingsWithoutMail } from '../src/config';
import { createPool } from '../src/db/pool';
import { createLogger } from '../src/logger';
import { createPageFetcher } from '../src/recipes/pageFetcher';
import { runCommand } from '../src/runCommand';
import { startServer } from '../src/startServer';
import { createFakeTranscriber } from '../test/fakes/fakeTranscriber';
import { createDevApp } from './createDevApp';
import { fakeCoachModel } from './fakeCoachModel';
import { createFakeMailer } from './fakeMailer';

runCommand(async () => {
  const settings = readSettingsWithoutMail({ MEDIA_DIRECTORY: '.media', LOG_LEVEL: 'warn', ...process.env });
  const coachModelEndpoint = getCoachModelEndpoint(settings);
  const transcriberEndpoint = getTranscriberEndpoint(settings);
  const logger = createLogger(settings.LOG_LEVEL);
  const services = {
    pool: createPool(settings.DATABASE_URL, logger),
    logger,
    mailer: createFakeMailer((mail) => console.log(`Mail to ${mail.to}: ${mail.text.split('\n')[0]}`)),
    coachModel: coachModelEndpoint ? createHttpCoachModel(coachModelEndpoint) : fakeCoachModel,
    transcriber: transcriberEndpoint ? createHttpTranscriber(transcriberEndpoint) : createFakeTranscriber(),
    pageFetcher: createPageFetcher(),
    mediaDirectory: settings.MEDIA_DIRECTORY,
    getNow: (): Date => new Date(),
  };
  const port = await startServer(createDevApp(services), services, settings.HOST, settings.PORT);
  console.log(`The API is listening on http://${settings.HOST}:${port}`);
});
