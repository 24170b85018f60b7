import { open } from 'node:fs/promises';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import type { Pool } from 'pg';

import type { FoodOrigin, IncomingFood } from '../writeFoods';
import { createFood, type SkipReason, type SourceFood } from './createFood';
import { parseFoodDataCentralRecord, readFoodDataCentralRecords } from './foodDataCentral';
import { parseOpenFoodFactsRecord, readOpenFoodFactsRecords } from './openFoodFacts';
import { storeImportedFoods } from './storeImportedFoods';

interface FileFormat {
  description: string;
  fileNamePattern: RegExp;
  origin: FoodOrigin;
  readRecords: (text: Readable) => AsyncIterable<unknown>;
  parseRecord: (record: unknown) => SourceFood | null;
}

export interface ImportReport {
  recordCount: number;
  /** Foods that were added or changed. */
  changedCount: number;
  skippedCounts: Partial<Record<SkipReason, number>>;
}

type ProgressListener = (recordCount: number, fileFraction: number) => void;

const PROGRESS_RECORD_INTERVAL = 25_000;
const FILE_FORMATS: FileFormat[] = [
  {
    description: 'a FoodData Central download (.json)',
    fileNamePattern: /\.json(\.gz)?$/i,
    origin: 'food_data_central',
    readRecords: readFoodDataCentralRecords,
    parseRecord: parseFoodDataCentralRecord,
  },
  {
    description: 'an Open Food Facts export (.jsonl)',
    fileNamePattern: /\.(jsonl|ndjson)(\.gz)?$/i,
    origin: 'open_food_facts',
    readRecords: readOpenFoodFactsRecords,
    parseRecord: parseOpenFoodFactsRecord,
  },
];
const EXPECTED_FORMATS = `expected ${FILE_FORMATS.map((format) => format.description).join(' or ')}, optionally gzipped (.gz)`;

async function* decodeText(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
}

/** Streams the valid foods of a file, and counts its records in `report`. */
async function* readFoods(
  filePath: string,
  format: FileFormat,
  report: ImportReport,
  onProgress?: ProgressListener,
): AsyncGenerator<IncomingFood> {
  const file = await open(filePath);
  const { size } = await file.stat();
  const fileStream = file.createReadStream();
  // A failure destroys the last stream, so the loop throws it.
  const bytes = /\.gz$/i.test(filePath) ? pipeline(fileStream, createGunzip(), () => undefined) : fileStream;

  for await (const record of format.readRecords(Readable.from(decodeText(bytes)))) {
    const sourceFood = format.parseRecord(record);
    const result = sourceFood ? createFood(sourceFood) : 'unreadable record';
    if (typeof result === 'string') report.skippedCounts[result] = (report.skippedCounts[result] ?? 0) + 1;
    else yield result;

    report.recordCount += 1;
    if (report.recordCount % PROGRESS_RECORD_INTERVAL === 0)
      onProgress?.(report.recordCount, fileStream.bytesRead / size);
  }
  if (report.recordCount === (report.skippedCounts['unreadable record'] ?? 0)) {
    throw new Error(`The file holds no food records; ${EXPECTED_FORMATS}`);
  }
}

/** Imports a file of foods in constant memory. If the file cannot be read to its end, nothing is stored. */
export async function importFoodFile(
  pool: Pool,
  filePath: string,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  const format = FILE_FORMATS.find(({ fileNamePattern }) => fileNamePattern.test(filePath));
  if (!format) throw new Error(`${filePath} has an unknown file extension; ${EXPECTED_FORMATS}`);

  const report: ImportReport = { recordCount: 0, changedCount: 0, skippedCounts: {} };
  try {
    report.changedCount = await storeImportedFoods(
      pool,
      format.origin,
      readFoods(filePath, format, report, onProgress),
    );
  } catch (cause) {
    throw new Error(`Cannot import ${filePath} as ${format.description}: ${(cause as Error).message}`, { cause });
  }
  return report;
}
