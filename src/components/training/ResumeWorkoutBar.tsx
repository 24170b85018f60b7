export function ResumeWorkoutBar(): null {
  return null;
}
