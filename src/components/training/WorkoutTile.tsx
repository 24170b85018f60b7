export function WorkoutTile(): null {
  return null;
}
