import { z } from 'zod';

import { Problem } from '../../http/problem';
import { getUploadedFile } from '../../http/requestBody';
import { defineRoute, type Route } from '../../http/route';
import { MAX_AUDIO_BYTES, prepareMedia } from '../../media/prepareMedia';
import { callTranscriber } from '../model/callModel';

export const transcriptionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/coach/transcribe',
    summary: 'Turn an audio clip into text, without storing the clip',
    maxUploadBytes: MAX_AUDIO_BYTES,
    response: z.object({ text: z.string() }).meta({ id: 'Transcript' }),
    async handle({ request, userId, services }) {
      const clip = await prepareMedia(getUploadedFile(request));
      if (!clip.mediaType.startsWith('audio/'))
        throw new Problem(415, 'unsupported_media', 'The file is not an audio clip');
      return { text: await callTranscriber(services, userId, clip) };
    },
  }),
];
