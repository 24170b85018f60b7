export function ReadinessTile(): null {
  return null;
}
