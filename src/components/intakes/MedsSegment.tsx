export function MedsSegment(): null {
  return null;
}
