import { truncateText } from '@core/text/truncateText';

/** Returns `text` as one trimmed line without control characters. */
export function cleanText(text: string, maxLength: number): string {
  return truncateText(
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
    maxLength,
  );
}

const MAX_VALUE_LENGTH = 60;

/** Prepares a date, number or keyword for parsing: full-width characters and no-break spaces become ASCII. */
export function cleanValue(text: string): string {
  return cleanText(text.normalize('NFKC'), MAX_VALUE_LENGTH);
}
