/** The order, label and color of each macro, on every screen. */
export const MACROS = [
  { key: 'proteinG', label: 'Protein', color: 'training' },
  { key: 'carbG', label: 'Carbs', color: 'nutrition' },
  { key: 'fatG', label: 'Fat', color: 'intake' },
] as const;
