import { once } from 'node:events';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ZipArchive } from 'archiver';
import { type Options, stringify } from 'csv-stringify/sync';

import type { ExportTable } from './exportTables';

/** `escape_formulas` keeps text that starts with =, +, - or @ from running as a formula in a spreadsheet. */
const CSV_OPTIONS: Options = { escape_formulas: true, quoted_match: /[\r\n;\t]/, cast: { boolean: String } };

async function* generateJson(tables: ExportTable[]): AsyncIterable<string> {
  for (const [index, table] of tables.entries()) {
    yield `${index === 0 ? '{' : ','}\n"${table.name}": [`;
    let separator = '\n';
    for await (const rows of table.readBatches()) {
      yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '\n}\n';
}

async function* generateCsv({ columns, readBatches }: ExportTable): AsyncGenerator<string, void> {
  // The byte order mark makes spreadsheets read the file as UTF-8.
  yield stringify([columns], { bom: true });
  for await (const rows of readBatches()) yield stringify(rows, { ...CSV_OPTIONS, columns });
}

export function writeJsonExport(tables: ExportTable[], destination: Writable): Promise<void> {
  return pipeline(generateJson(tables), destination);
}

export async function writeZipExport(
  tables: ExportTable[],
  photoDirectory: string,
  destination: Writable,
): Promise<void> {
  const archive = new ZipArchive();
  const transfer = pipeline(archive, destination);
  for (const table of tables) {
    const csvChunks = generateCsv(table);
    const csvStream = Readable.from(csvChunks).on('error', (error) => archive.destroy(error));
    archive.append(csvStream, { name: `${table.name}.csv` });
    try {
      await Promise.race([once(archive, 'entry'), transfer]);
    } finally {
      // After an aborted download, the reader must stop before its connection returns to the pool.
      await csvChunks.return();
    }
  }
  archive.directory(photoDirectory, 'photos');
  await Promise.all([archive.finalize(), transfer]);
}
