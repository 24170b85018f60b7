/** Returns `editTime`, or a later time if needed: an edit is always later than the version that it edits. */
export function getNextUpdatedAt(previousVersion: { id: string; updatedAt?: string } | null, editTime: Date): string {
  const earliestTime = previousVersion?.updatedAt ? Date.parse(previousVersion.updatedAt) + 1 : 0;
  return new Date(Math.max(editTime.getTime(), earliestTime)).toISOString();
}
