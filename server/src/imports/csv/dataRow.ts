import type { LocalDate, TimeOfDay } from '@core/dates/localDate';
import type { SkippedRow } from '@core/records/schemas/importPreview';
import { isInRange, type NumberRange } from '@core/units/ranges';

import { Problem } from '../../http/problem';
import { isAmbiguousDate, parseTimeOfDay, parseWallClockTime, type WallClockTime } from '../cells/dates';
import { isAmbiguousNumber, parseCellNumber, splitUnitSuffix } from '../cells/numbers';
import { cleanText, cleanValue } from '../cells/text';
import { parseDuration } from '../cells/units';
import { type Field, FIELD_UNITS } from '../fileFormats';
import type { CsvRecord } from './csvRecords';
import type { Notation } from './detectNotation';
import type { Header } from './findHeader';

const UNIT_FIELDS: Partial<Record<Field, Field>> = { weight: 'weightUnit', distance: 'distanceUnit' };
const TOTAL_LABEL_PATTERN = /^((grand |daily )?totals?|sum|summe|gesamt):?$/i;

export interface FileContext {
  header: Header;
  notation: Notation;
  latestDate: LocalDate;
}

/** At most one property is set, and none for an empty cell. */
interface Quantity {
  /** The value in the stored unit. */
  storedValue?: number;
  /** The value as written, when the file names no unit for it. */
  unitlessValue?: number;
}

/** Ends the reading of one row. The other rows are still imported. */
export class SkippedRowError extends Error {
  constructor(readonly skippedRow: SkippedRow) {
    super(`Line ${skippedRow.line} is skipped: ${skippedRow.reason}`);
  }
}

/**
 * Reads typed values from one record. An empty cell reads as undefined, an unusable one throws a `SkippedRowError`,
 * and an ambiguous one throws a `Problem`, because the answer applies to the whole file.
 */
export class DataRow {
  constructor(
    private readonly record: CsvRecord,
    private readonly context: FileContext,
  ) {}

  get line(): number {
    return this.record.line;
  }

  skipRow(reason: SkippedRow['reason'], field?: Field): never {
    const column = field && this.context.header.columns.get(field)?.name;
    throw new SkippedRowError({
      line: this.line,
      reason,
      column: column ?? null,
      value: field ? this.readValue(field) : null,
    });
  }

  /** Skips a row of totals, and a row whose cells do not line up with the header. */
  checkStructure(): void {
    const { cells } = this.record;
    const { format, columns, cellCount } = this.context.header;
    const labels = [this.readValue('date') || cleanValue(cells.find(Boolean) ?? ''), this.readValue('meal')];
    if (labels.some((label) => TOTAL_LABEL_PATTERN.test(label))) this.skipRow('total_row');

    // A spreadsheet can omit trailing empty cells, so a short row is valid if it reaches the required columns.
    const isTruncated = format.requiredFields.some((field) => (columns.get(field)?.index ?? 0) >= cells.length);
    if (isTruncated || cells.length > cellCount) this.skipRow('column_count_mismatch');
  }

  hasColumn(field: Field): boolean {
    return this.context.header.columns.has(field);
  }

  /** Returns a name or a note, or "" for an empty cell. */
  readText(field: Field, maxLength: number): string {
    const cell = this.getCell(field);
    return cell && cleanText(cell, maxLength);
  }

  /** Returns the text of a date, number or keyword, or "" for an empty cell. */
  readValue(field: Field): string {
    const cell = this.getCell(field);
    return cell && cleanValue(cell);
  }

  /** Returns null for an empty or invalid cell. */
  readOptionalDate(field: Field): WallClockTime | null {
    const text = this.readValue(field);
    const { dateOrder } = this.context.notation;
    if (dateOrder) return parseWallClockTime(text, dateOrder);
    if (isAmbiguousDate(text)) {
      throw new Problem(
        422,
        'import_ambiguous_date',
        `The date "${text}" on line ${this.line} can be day/month or month/day; set dateOrder to day_first or month_first`,
      );
    }
    return parseWallClockTime(text, 'day_first') ?? parseWallClockTime(text, 'month_first');
  }

  readDate(): WallClockTime {
    const time = this.readOptionalDate('date');
    if (!time) this.skipRow(this.readValue('date') ? 'invalid_date' : 'missing_value', 'date');
    if (time.localDate > this.context.latestDate) this.skipRow('future_date', 'date');
    return time;
  }

  readTimeOfDay(field: Field): TimeOfDay | undefined {
    const text = this.readValue(field);
    return text ? (parseTimeOfDay(text) ?? this.skipRow('invalid_time', field)) : undefined;
  }

  /** Takes the unit from the cell, else from the row's unit column, else from the header. `range` is in the stored unit. */
  readQuantity(field: Field, range: NumberRange): Quantity {
    const text = this.readValue(field);
    if (!text) return {};
    const { numberText, unitName } = splitUnitSuffix(text);
    const value = this.parseNumberText(numberText) ?? this.skipRow('invalid_number', field);
    // Zero and negative values are in or out of range whatever their unit.
    const unitFactor = value > 0 ? this.findUnitFactor(field, unitName) : 1;
    if (unitFactor === undefined) return { unitlessValue: value };
    return { storedValue: this.requireRange(value * unitFactor, field, range) };
  }

  /** Reads a field whose bare numbers are in the stored unit. */
  readNumber(field: Field, range: NumberRange): number | undefined {
    const { storedValue, unitlessValue } = this.readQuantity(field, range);
    return unitlessValue === undefined ? storedValue : this.requireRange(unitlessValue, field, range);
  }

  readSeconds(field: Field, range: NumberRange): number | undefined {
    const seconds = parseDuration(this.readValue(field)) ?? this.readNumber(field, range);
    return seconds && Math.round(this.requireRange(seconds, field, range));
  }

  private getCell(field: Field): string {
    const column = this.context.header.columns.get(field);
    return (column && this.record.cells[column.index]) ?? '';
  }

  private requireRange(value: number, field: Field, range: NumberRange): number {
    return isInRange(value, range) ? value : this.skipRow('out_of_range', field);
  }

  private parseNumberText(text: string): number | null {
    const { decimalSeparator } = this.context.notation;
    if (!decimalSeparator && isAmbiguousNumber(text)) {
      throw new Problem(
        422,
        'import_ambiguous_number',
        `The separator in "${text}" on line ${this.line} can mark decimals or thousands; set decimalSeparator to point or comma`,
      );
    }
    return parseCellNumber(text, decimalSeparator ?? 'point');
  }

  private findUnitFactor(field: Field, cellUnitName: string): number | undefined {
    const unitField = UNIT_FIELDS[field];
    const unitName = cellUnitName || (unitField && this.readValue(unitField));
    if (!unitName) return this.context.header.columns.get(field)?.unitFactor;
    const unitFactor = FIELD_UNITS[field]?.get(unitName.toLowerCase().replace(/\.$/, ''));
    return unitFactor ?? this.skipRow('unknown_unit', cellUnitName ? field : unitField);
  }
}
