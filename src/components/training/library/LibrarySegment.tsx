export function LibrarySegment(): null {
  return null;
}
