import type { Transcriber } from '../../src/coach/model/transcriber';

const SAMPLE_TRANSCRIPT = 'Two scrambled eggs, a slice of sourdough and some avocado';

/** Returns its `transcript` property for every clip. */
export function createFakeTranscriber(transcript = SAMPLE_TRANSCRIPT): Transcriber & { transcript: string } {
  const transcriber = { transcript, transcribeClip: async () => transcriber.transcript };
  return transcriber;
}
