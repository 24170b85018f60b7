export interface HealthStore {
  /** "Apple Health" or "Health Connect". */
  displayName: string;
}
