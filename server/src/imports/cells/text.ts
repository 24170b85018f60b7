/** Shortens `text` to `maxLength` UTF-16 code units without leaving half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? text
        .slice(0, maxLength)
        .replace(/\p{Surrogate}$/u, '')
        .trimEnd()
    : text;
}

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
