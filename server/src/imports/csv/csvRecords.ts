import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';

import { Problem } from '../../http/problem';

/** Bounds the heap for a file of very short rows. 25 MB of an app's own rows is fewer lines. */
const MAX_LINE_COUNT = 400_000;
const MAX_COLUMN_COUNT = 500;
const MAX_RECORD_BYTES = 64 * 1024;
const CHUNK_BYTES = 8 * 1024;

const PARSER_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: MAX_RECORD_BYTES,
  // Empty cells do not count toward `max_record_size`, so a line of delimiters needs its own bound.
  ignore_last_delimiters: MAX_COLUMN_COUNT,
} satisfies Options;

export interface CsvRecord {
  /** The one-based line on which the record starts. */
  line: number;
  cells: string[];
}

/** Returns the records of the first `lineCount` lines. Syntax errors are ignored, because `delimiter` is a guess. */
export function readLeadingRecords(file: Buffer, delimiter: string, lineCount: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  parseSync(file.subarray(0, MAX_RECORD_BYTES), {
    ...PARSER_OPTIONS,
    delimiter,
    to_line: lineCount,
    skip_records_with_error: true,
    on_record(cells, { lines }) {
      records.push({ line: lines, cells });
      return null;
    },
  });
  return records;
}

/** Yields to the event loop between chunks, so that other requests are served while a large file is parsed. */
async function* readChunks(file: Buffer): AsyncIterable<Buffer> {
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    await setImmediate();
    yield file.subarray(offset, offset + CHUNK_BYTES);
  }
}

/** The parser's own line count is that of a record's end, and counts a quoted CRLF twice. */
function countLines(cells: readonly string[]): number {
  return cells.reduce((lineCount, cell) => lineCount + (cell.match(/\r\n?|\n/g)?.length ?? 0), 1);
}

/** Streams the non-empty records below `headerLine`. */
export async function* readDataRecords(file: Buffer, delimiter: string, headerLine: number): AsyncIterable<CsvRecord> {
  const parser = parse({ ...PARSER_OPTIONS, delimiter, from_line: headerLine });
  const records: AsyncIterable<string[]> = Readable.from(readChunks(file), { highWaterMark: 1 }).pipe(parser);
  let line = headerLine;
  let headerCellCount: number | undefined;
  try {
    for await (const cells of records) {
      if (line > MAX_LINE_COUNT) throw new Problem(413, 'import_too_long', `The file exceeds ${MAX_LINE_COUNT} lines`);
      headerCellCount ??= cells.length;
      const lineCount = countLines(cells);
      // A stray quotation mark joins every row up to the next one into a single record.
      if (lineCount > 1 && cells.length > headerCellCount)
        throw new Problem(422, 'import_malformed', `Line ${line} has an unclosed quotation mark`);
      if (line > headerLine && cells.some((cell) => cell.trim() !== '')) yield { line, cells };
      line += lineCount;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? 'is too long or has an unclosed quotation mark'
        : 'has an unclosed quotation mark';
    throw new Problem(422, 'import_malformed', `Row ${headerLine + parser.info.records} ${cause}`);
  }
}
