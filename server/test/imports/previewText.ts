import type { Notation } from '../../src/imports/csv/detectNotation';
import { previewImport } from '../../src/imports/previewImport';

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

export function previewText(text: string, notation: Notation = {}) {
  return previewImport(Buffer.from(text), notation, new Date('2026-06-15T12:00:00Z'));
}

export function previewLines(...lines: string[]) {
  return previewText(lines.join('\n'));
}
