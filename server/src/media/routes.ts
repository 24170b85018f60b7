import { idSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import { getUploadedFile } from '../http/requestBody';
import { defineRoute, type Route } from '../http/route';
import { getMediaUrl, loadMedia, saveMedia } from './mediaStore';
import { MAX_IMAGE_BYTES, prepareMedia } from './prepareMedia';

export const mediaRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Upload a photo or an audio clip',
    maxUploadBytes: MAX_IMAGE_BYTES,
    status: 201,
    response: z.object({ id: z.string(), url: z.string() }).meta({ id: 'Media' }),
    async handle({ request, userId, services }) {
      const id = await saveMedia(services, userId, await prepareMedia(getUploadedFile(request)));
      return { id, url: getMediaUrl(id) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/{id}',
    summary: "Download one of the member's own files",
    params: z.object({ id: idSchema }),
    responseMediaTypes: ['image/jpeg', 'audio/*'],
    async handle({ params, response, userId, services }) {
      const { content, mediaType } = await loadMedia(services, userId, params.id);
      response.type(mediaType).send(content);
    },
  }),
];
