import type { ImportedSet, SkippedRow } from '../records/schemas/importPreview';
import { METRIC_RANGES } from '../recovery/metricOptions';
import { DISTANCE_METERS_RANGE, LOAD_KG_RANGE } from '../training/setRanges';
import { convertToStored, DISTANCE_UNITS, UNIT_SYSTEMS, type UnitSystem, WEIGHT_UNITS } from '../units/conversions';
import { isInRange, type NumberRange } from '../units/ranges';
import type { ImportItem } from './importItems';

const UNITLESS_QUANTITIES = ['weight', 'distance'] as const;
export type UnitlessQuantity = (typeof UNITLESS_QUANTITIES)[number];

/** The member's answers for the quantities whose unit the file does not name. */
export type FileUnits = Partial<Record<UnitlessQuantity, UnitSystem>>;

/** The largest unitless value of a quantity, which a member is the most likely to recognize. */
export interface UnitlessExample {
  quantity: UnitlessQuantity;
  value: number;
  /** Null for a body weight. */
  exerciseName: string | null;
}

type MeasuredRow = Pick<ImportedSet, 'line' | 'weightKg' | 'unitlessWeight' | 'distanceMeters' | 'unitlessDistance'>;

const CONVERSIONS = {
  weight: { sourceField: 'unitlessWeight', targetField: 'weightKg', units: WEIGHT_UNITS, column: 'Weight' },
  distance: {
    sourceField: 'unitlessDistance',
    targetField: 'distanceMeters',
    units: DISTANCE_UNITS,
    column: 'Distance',
  },
} as const;

function listMeasuredRows(item: ImportItem): { exerciseName: string | null; rows: MeasuredRow[] }[] {
  if (item.entity === 'food-entries') return [];
  if (item.entity === 'metrics') return [{ exerciseName: null, rows: [item] }];
  return item.exercises.map(({ name, sets }) => ({ exerciseName: name, rows: sets }));
}

/** Returns one example for each quantity whose unit the member has to give. */
export function listUnitlessExamples(items: readonly ImportItem[]): UnitlessExample[] {
  const rowGroups = items.flatMap(listMeasuredRows);
  return UNITLESS_QUANTITIES.flatMap((quantity) => {
    let example: UnitlessExample = { quantity, value: 0, exerciseName: null };
    for (const { exerciseName, rows } of rowGroups) {
      const value = Math.max(...rows.map((row) => row[CONVERSIONS[quantity].sourceField] ?? 0));
      if (value > example.value) example = { quantity, value, exerciseName };
    }
    return example.value > 0 ? [example] : [];
  });
}

function convertUnitlessValues<Row extends MeasuredRow>(row: Row, fileUnits: FileUnits): Row {
  let convertedRow = row;
  for (const quantity of UNITLESS_QUANTITIES) {
    const { sourceField, targetField, units } = CONVERSIONS[quantity];
    const value = row[sourceField];
    const unitSystem = fileUnits[quantity];
    if (value && unitSystem)
      convertedRow = { ...convertedRow, [targetField]: convertToStored(value, units[unitSystem]) };
  }
  return convertedRow;
}

function findOutOfRangeQuantity(
  { weightKg, distanceMeters }: MeasuredRow,
  weightRange: NumberRange,
): UnitlessQuantity | null {
  if (weightKg && !isInRange(weightKg, weightRange)) return 'weight';
  return distanceMeters && !isInRange(distanceMeters, DISTANCE_METERS_RANGE) ? 'distance' : null;
}

export function isInRangeInEveryUnit(row: MeasuredRow, weightRange: NumberRange): boolean {
  return UNIT_SYSTEMS.every(
    (unitSystem) =>
      !findOutOfRangeQuantity(convertUnitlessValues(row, { weight: unitSystem, distance: unitSystem }), weightRange),
  );
}

/** Converts unitless values by `fileUnits`, and skips the rows that are then out of range. */
export function applyFileUnits(
  items: readonly ImportItem[],
  fileUnits: FileUnits,
): { items: ImportItem[]; skippedRows: SkippedRow[] } {
  const skippedRows: SkippedRow[] = [];

  function convertRow<Row extends MeasuredRow>(row: Row, weightRange: NumberRange): Row[] {
    const convertedRow = convertUnitlessValues(row, fileUnits);
    const quantity = findOutOfRangeQuantity(convertedRow, weightRange);
    if (!quantity) return [convertedRow];
    const { column, sourceField } = CONVERSIONS[quantity];
    if (row.line) skippedRows.push({ line: row.line, reason: 'out_of_range', column, value: String(row[sourceField]) });
    return [];
  }

  function convertItem(item: ImportItem): ImportItem[] {
    if (item.entity === 'food-entries') return [item];
    if (item.entity === 'metrics') return convertRow(item, METRIC_RANGES.weight);
    const exercises = item.exercises
      .map((exercise) => ({ ...exercise, sets: exercise.sets.flatMap((set) => convertRow(set, LOAD_KG_RANGE)) }))
      .filter(({ sets }) => sets.length > 0);
    return exercises.length > 0 ? [{ ...item, exercises }] : [];
  }

  return { items: items.flatMap(convertItem), skippedRows };
}
