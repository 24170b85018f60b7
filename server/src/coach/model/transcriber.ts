import { toFile } from 'openai';

import type { ModelEndpoint } from '../../config';
import type { MediaFile } from '../../media/prepareMedia';
import { ModelError } from './modelError';
import { callEndpoint, createProtocolClient } from './protocolClient';

export interface Transcriber {
  /** Resolves with the spoken text, which is empty for silence, or rejects with a `ModelError`. */
  transcribeClip: (clip: MediaFile) => Promise<string>;
}

/** Creates a `Transcriber` on any server that speaks the `/audio/transcriptions` protocol. */
export function createHttpTranscriber(endpoint: ModelEndpoint): Transcriber {
  const client = createProtocolClient(endpoint);
  return {
    async transcribeClip(clip) {
      const file = await toFile(clip.content, `clip.${clip.extension}`, { type: clip.mediaType });
      const transcription = await callEndpoint(endpoint, (signal) =>
        client.audio.transcriptions.create({ file, model: endpoint.modelName, response_format: 'json' }, { signal }),
      );
      if (typeof transcription?.text !== 'string')
        throw new ModelError('invalid_output', 'The transcriber reply has no text field');
      return transcription.text.trim();
    },
  };
}
