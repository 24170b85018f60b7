const NO_BREAK_SPACE = '\u00a0';
const QUANTITY_PATTERN = /\d (?:h \d\d|(?:kcal|kg|lb|g|h|min|ml|km|mi|AM|PM)\b)/g;

/** Prevents a line break between a number and its unit. */
export function attachUnits(text: string): string {
  return text.replace(QUANTITY_PATTERN, (quantity) => quantity.replace(/ /g, NO_BREAK_SPACE));
}
