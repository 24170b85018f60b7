export function DueDoseCards(): null {
  return null;
}
