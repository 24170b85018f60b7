export function FoodTrends(): null {
  return null;
}
