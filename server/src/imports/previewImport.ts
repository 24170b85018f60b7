import { isUtf8 } from 'node:buffer';

import { addDays } from '@core/dates/localDate';
import type { ImportPreview, SkippedRow } from '@core/records/schemas/importPreview';

import { Problem } from '../http/problem';
import { createFoodCollector } from './collectors/foodCollector';
import type { RowCollector } from './collectors/rowCollector';
import { createWeightCollector } from './collectors/weightCollector';
import { createWorkoutCollector } from './collectors/workoutCollector';
import { readDataRecords } from './csv/csvRecords';
import { DataRow, type FileContext, SkippedRowError } from './csv/dataRow';
import { detectNotation, type Notation } from './csv/detectNotation';
import { findHeader } from './csv/findHeader';
import type { FileFormat } from './fileFormats';

const MAX_LISTED_SKIPPED_ROWS = 1000;

const COLLECTOR_FACTORIES: Record<FileFormat['content'], () => RowCollector> = {
  workouts: createWorkoutCollector,
  foodEntries: createFoodCollector,
  weights: createWeightCollector,
};

/** Parses another app's export. It throws a `Problem` for a fault of the whole file, and lists faulty rows as skipped. */
export async function previewImport(file: Buffer, givenNotation: Notation, now: Date): Promise<ImportPreview> {
  if (file.length === 0) throw new Problem(422, 'import_empty', 'The file is empty');
  if (!isUtf8(file))
    throw new Problem(415, 'import_not_utf8', 'The file is not UTF-8 text; unzip it, or save it as "CSV UTF-8"');

  const header = findHeader(file);
  const context: FileContext = {
    header,
    notation: await detectNotation(file, header, givenNotation),
    // The member's date can be a day ahead of UTC.
    latestDate: addDays(now.toISOString().slice(0, 10), 1),
  };
  const collector = COLLECTOR_FACTORIES[header.format.content]();
  const skippedRows: SkippedRow[] = [];
  let skippedRowCount = 0;
  let rowCount = 0;

  for await (const record of readDataRecords(file, header.delimiter, header.line)) {
    rowCount += 1;
    try {
      const row = new DataRow(record, context);
      row.checkStructure();
      collector.addRow(row);
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      skippedRowCount += 1;
      if (skippedRows.length < MAX_LISTED_SKIPPED_ROWS) skippedRows.push(error.skippedRow);
    }
  }
  if (rowCount === 0)
    throw new Problem(422, 'import_empty', `The file has no rows below its header on line ${header.line}`);

  const { exercises = [], workouts = [], foodEntries = [], weights = [] } = await collector.getContent();
  return { source: header.format.source, exercises, workouts, foodEntries, weights, skippedRows, skippedRowCount };
}
