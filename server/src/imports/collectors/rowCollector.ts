import type { ImportPreview } from '@core/records/schemas/importPreview';

import type { DataRow } from '../csv/dataRow';

/** Builds one kind of content from a file's rows. */
export interface RowCollector {
  addRow: (row: DataRow) => void;
  getContent: () => Promise<Partial<ImportPreview>>;
}
