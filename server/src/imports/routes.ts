import { MAX_IMPORT_BYTES } from '@core/imports/importOptions';
import { type ImportPreview, importPreviewSchema } from '@core/records/schemas/importPreview';

import { getUploadedFile, MEGABYTE } from '../http/requestBody';
import { defineRoute, type Route } from '../http/route';
import { notationSchema } from './csv/detectNotation';
import { previewImport } from './previewImport';
import { serializePreview } from './serializePreview';

const LARGE_FILE_BYTES = MEGABYTE;

let lastQueuedPreview: Promise<void> = Promise.resolve();

/** Runs large previews one at a time, so that concurrent uploads do not multiply the heap in use. */
function enqueuePreview(sendPreview: () => Promise<ImportPreview>): Promise<ImportPreview> {
  const preview = lastQueuedPreview.then(sendPreview);
  lastQueuedPreview = Promise.allSettled([preview]).then(() => undefined);
  return preview;
}

export const importRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/imports/preview',
    summary: 'Parse a CSV export of Strong, Hevy, MyFitnessPal or Cronometer, without storing anything',
    maxUploadBytes: MAX_IMPORT_BYTES,
    body: notationSchema,
    response: importPreviewSchema.meta({ id: 'ImportPreview' }),
    async handle({ request, response, body, services }) {
      const file = getUploadedFile(request);

      async function sendPreview(): Promise<ImportPreview> {
        const preview = await previewImport(file, body, services.getNow());
        response.type('json').send(await serializePreview(preview));
        return preview;
      }

      return file.length > LARGE_FILE_BYTES ? enqueuePreview(sendPreview) : sendPreview();
    },
  }),
];
