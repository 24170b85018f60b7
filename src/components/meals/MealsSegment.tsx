export function MealsSegment(): null {
  return null;
}
