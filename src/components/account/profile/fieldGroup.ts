/** The props of a group of profile fields, which onboarding and Settings share. */
export interface FieldGroupProps<Values> {
  values: Values;
  onChange: (changedValues: Partial<Values>) => unknown;
}
