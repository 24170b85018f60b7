import { z } from 'zod';

import { DATE_ORDERS, dependsOnDateOrder, inferDateOrder, parseWallClockTime } from '../cells/dates';
import { DECIMAL_SEPARATORS, inferDecimalSeparator, splitUnitSuffix } from '../cells/numbers';
import { cleanValue } from '../cells/text';
import { type Field, NUMBER_FIELDS } from '../fileFormats';
import { readDataRecords } from './csvRecords';
import type { Header } from './findHeader';

export const notationSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
});

/** How a file writes dates and numbers. A missing property is unknown. */
export type Notation = z.infer<typeof notationSchema>;

/** Completes `givenNotation` from the first values that have only one reading, such as "25/01/2026" and "72,5". */
export async function detectNotation(file: Buffer, header: Header, givenNotation: Notation): Promise<Notation> {
  let { dateOrder, decimalSeparator } = givenNotation;
  let needsDateOrder = true;
  const numberFields = NUMBER_FIELDS.filter((field) => header.columns.has(field));

  for await (const { cells } of readDataRecords(file, header.delimiter, header.line)) {
    const getValue = (field: Field): string => cleanValue(cells[header.columns.get(field)?.index ?? -1] ?? '');
    if (needsDateOrder && !dateOrder) {
      const dateText = getValue('date');
      if (dependsOnDateOrder(dateText)) dateOrder = inferDateOrder(dateText);
      else if (parseWallClockTime(dateText, 'day_first')) needsDateOrder = false;
    }
    for (const field of numberFields)
      decimalSeparator ??= inferDecimalSeparator(splitUnitSuffix(getValue(field)).numberText);
    if (decimalSeparator && (dateOrder || !needsDateOrder)) break;
  }

  // The apps write decimal points, and a spreadsheet that writes decimal commas separates cells with semicolons.
  if (header.delimiter === ',') decimalSeparator ??= 'point';
  return { dateOrder, decimalSeparator };
}
