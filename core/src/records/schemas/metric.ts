import { z } from 'zod';

import { METRIC_RANGES, METRIC_SOURCES, METRIC_TYPES } from '../../recovery/metricOptions';
import { isInRange } from '../../units/ranges';
import { baseRecordSchema, defaultToNull, instantSchema, localDateSchema } from './fields';

export const metricSchema = baseRecordSchema
  .extend({
    type: z.enum(METRIC_TYPES),
    value: z.number(),
    at: instantSchema,
    localDate: localDateSchema,
    source: z.enum(METRIC_SOURCES),
    hrvMethod: defaultToNull(z.enum(['sdnn', 'rmssd'])),
  })
  .superRefine(({ type, value }, context) => {
    const range = METRIC_RANGES[type];
    if (isInRange(value, range)) return;
    context.addIssue({
      code: 'custom',
      path: ['value'],
      message: `${type} must be between ${range.min} and ${range.max}`,
    });
  });
export type Metric = z.infer<typeof metricSchema>;
