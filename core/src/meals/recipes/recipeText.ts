/** "For the sauce", "Topping:", "## Dough" or "Ingredients". */
const HEADING_PATTERN = /^(?:[^\d]*:|for (?:the|serving)\b[^\d:,]*|#+ .*|ingredients)$/i;
const BULLET_PATTERN = /^(?:[•·▢□☐✓]\s*|[-–*]\s+)/;
const STEP_NUMBER_PATTERN = /^(?:step \d{1,3}[.:)]?(?:\s+|$)|\d{1,3}[.)](?:\s+|$))/i;

export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
}

/** Removes list bullets, and omits headings and lines without a letter. */
export function cleanIngredientLines(lines: readonly string[]): string[] {
  return lines
    .map((line) => line.replace(BULLET_PATTERN, ''))
    .filter((line) => /\p{L}/u.test(line) && !HEADING_PATTERN.test(line));
}

/** Removes bullets and step numbers, because steps are numbered for display. */
export function cleanStepLines(lines: readonly string[]): string[] {
  return lines
    .map((line) => line.replace(BULLET_PATTERN, '').replace(STEP_NUMBER_PATTERN, ''))
    .filter((line) => line !== '');
}

/** Returns the URL in pasted `text`, which may lack its scheme or come with a shared message, or null. */
export function extractWebUrl(text: string): string | null {
  const fullUrl = /https?:\/\/[^\s<>"]+/i.exec(text)?.[0];
  if (fullUrl) return fullUrl.replace(/[.,!]+$/, '');
  return /^[\p{L}\d-]+(?:\.[\p{L}\d-]+)+(?:[/?]\S*)?$/u.test(text.trim()) ? `https://${text.trim()}` : null;
}

export function getSiteName(url: string): string {
  return url
    .replace(/^https?:\/\//i, '')
    .replace(/[/?#].*/, '')
    .replace(/^(?:.*@)?(?:www\.)?/, '');
}
