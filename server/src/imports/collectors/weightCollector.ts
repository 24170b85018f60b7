import { isInRangeInEveryUnit } from '@core/imports/importUnits';
import type { ImportedWeight } from '@core/records/schemas/importPreview';
import { METRIC_RANGES } from '@core/recovery/metricOptions';

import type { RowCollector } from './rowCollector';

export function createWeightCollector(): RowCollector {
  const weights: ImportedWeight[] = [];
  return {
    addRow(row) {
      const { localDate } = row.readDate();
      if (!row.readValue('weight')) row.skipRow('missing_value', 'weight');
      const { storedValue, unitlessValue } = row.readQuantity('weight', METRIC_RANGES.weight);
      const weight: ImportedWeight = { localDate, weightKg: storedValue, unitlessWeight: unitlessValue };
      if (!isInRangeInEveryUnit(weight, METRIC_RANGES.weight)) weight.line = row.line;
      weights.push(weight);
    },
    getContent: async () => ({ weights }),
  };
}
