import { IMPORT_SOURCE_LABELS } from '@core/imports/importOptions';
import { normalizeText } from '@core/text/normalizeText';

import { Problem } from '../../http/problem';
import { cleanValue } from '../cells/text';
import { type Field, FIELD_UNITS, FILE_FORMATS, type FileFormat } from '../fileFormats';
import { type CsvRecord, readLeadingRecords } from './csvRecords';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LINE_COUNT = 30;
/** A title row can hold one column name by chance. */
const MIN_MATCHED_COLUMN_COUNT = 2;

interface Column {
  index: number;
  /** The name as the file spells it. */
  name: string;
  /** The size of the unit in the name, as in "Weight (kg)". */
  unitFactor: number | undefined;
}

export interface Header {
  format: FileFormat;
  delimiter: string;
  line: number;
  cellCount: number;
  columns: Map<Field, Column>;
}

function matchColumns(cells: readonly string[], format: FileFormat): Map<Field, Column> {
  const names = cells.map(cleanValue);
  const normalizedNames = names.map(normalizeText);
  const columns = new Map<Field, Column>();
  for (const [field, ...headerNames] of format.columns) {
    const expectedNames = headerNames.map(normalizeText);
    for (const [index, normalizedName] of normalizedNames.entries()) {
      const words = normalizedName.split(' ');
      const unitFactor = FIELD_UNITS[field]?.get(words.at(-1) ?? '');
      const isMatchWithUnit = unitFactor !== undefined && expectedNames.includes(words.slice(0, -1).join(' '));
      if (!isMatchWithUnit && !expectedNames.includes(normalizedName)) continue;
      columns.set(field, { index, name: names[index] ?? '', unitFactor });
      break;
    }
  }
  return columns;
}

function matchHeader({ line, cells }: CsvRecord, delimiter: string): Header | null {
  for (const format of FILE_FORMATS) {
    const columns = matchColumns(cells, format);
    if (columns.size >= MIN_MATCHED_COLUMN_COUNT && format.identifyingFields.some((field) => columns.has(field))) {
      return { format, delimiter, line, cellCount: cells.length, columns };
    }
  }
  return null;
}

function requireColumns({ format, columns }: Header): void {
  const missingNames = format.columns
    .filter(([field]) => format.requiredFields.includes(field) && !columns.has(field))
    .map(([, name]) => `"${name}"`);
  if (missingNames.length === 0) return;
  throw new Problem(
    422,
    'import_missing_column',
    `The file looks like a ${IMPORT_SOURCE_LABELS[format.source]} export, but has no ${missingNames.join(' or ')} column`,
  );
}

/** Finds the header row, which gives the format and the delimiter. Rows above it are ignored. */
export function findHeader(file: Buffer): Header {
  for (const delimiter of DELIMITERS) {
    for (const record of readLeadingRecords(file, delimiter, HEADER_SEARCH_LINE_COUNT)) {
      const header = matchHeader(record, delimiter);
      if (!header) continue;
      requireColumns(header);
      return header;
    }
  }
  throw new Problem(
    422,
    'import_unknown_format',
    `The first ${HEADER_SEARCH_LINE_COUNT} lines hold no header of a Strong, Hevy, MyFitnessPal or Cronometer export: ` +
      'expected a date column with "Exercise Name", "exercise_title", "Meal", "Food Name" or "Weight"',
  );
}
