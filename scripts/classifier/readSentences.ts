import { readFileSync } from 'node:fs';

/** The intakes of the member who is taken to have written every labelled sentence. */
export const SENTENCE_INTAKE_NAMES = [
  'Weekly injection',
  'Vitamin D',
  'Fish oil',
  'Quelvira',
  'Blue Thunder',
  'Morning pill',
];

/** Reads a file with one sentence on each line. */
export function readSentences(filePath: string): string[] {
  return readFileSync(filePath, 'utf8').trim().split('\n');
}
