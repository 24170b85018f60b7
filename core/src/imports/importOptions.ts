export const IMPORT_SOURCES = ['strong', 'hevy', 'myfitnesspal', 'cronometer'] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

export const IMPORT_SOURCE_LABELS: Record<ImportSource, string> = {
  strong: 'Strong',
  hevy: 'Hevy',
  myfitnesspal: 'MyFitnessPal',
  cronometer: 'Cronometer',
};

export const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
