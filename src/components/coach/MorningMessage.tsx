export function MorningMessage(): null {
  return null;
}
