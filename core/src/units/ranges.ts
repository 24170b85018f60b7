/** An inclusive range in metric units. */
export interface NumberRange {
  min: number;
  max: number;
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
