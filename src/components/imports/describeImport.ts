import { formatDate } from '@core/dates/formatDate';
import type { ImportItem } from '@core/imports/importItems';
import { MAX_IMPORT_MEGABYTES } from '@core/imports/importOptions';
import type { ImportSummary } from '@core/imports/summarizeItems';
import type { SkippedRow } from '@core/records/schemas/importPreview';
import { formatCount } from '@core/units/formatNumber';
import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';

import type { ColorName } from '@/theme/tokens';

export const FULL_DATE_PATTERN = 'MMM d, yyyy';

interface ItemKind {
  singular: string;
  plural: string;
  icon: LucideIcon;
  color: ColorName;
  /** What the imported items change in the app. */
  effect: string;
  destination: { label: string; href: Href };
}

export const ITEM_KINDS: Record<ImportItem['entity'], ItemKind> = {
  'workout-sessions': {
    singular: 'workout',
    plural: 'workouts',
    icon: Dumbbell,
    color: 'training',
    effect: 'These lifts now count toward your records and set your starting weights.',
    destination: { label: 'See your workouts', href: '/training?segment=history' },
  },
  'food-entries': {
    singular: 'food entry',
    plural: 'food entries',
    icon: Utensils,
    color: 'nutrition',
    effect: 'These meals are now in your food log and your trends.',
    destination: { label: 'See your trends', href: '/food?segment=trends' },
  },
  metrics: {
    singular: 'weigh-in',
    plural: 'weigh-ins',
    icon: Weight,
    color: 'body',
    effect: 'These weigh-ins are now part of your weight trend.',
    destination: { label: 'See your trends', href: '/body?segment=trends' },
  },
};

/** Returns "312 workouts". */
export function formatItemCount({ entity, itemCount }: Pick<ImportSummary, 'entity' | 'itemCount'>): string {
  return formatCount(itemCount, ITEM_KINDS[entity].singular, ITEM_KINDS[entity].plural);
}

export function formatSummaryDates({ firstDate, lastDate }: ImportSummary): string {
  return [...new Set([firstDate, lastDate])].map((date) => formatDate(date, FULL_DATE_PATTERN)).join(' – ');
}

export function describeSkippedRow({ reason, column, value }: SkippedRow): string {
  const descriptions: Record<SkippedRow['reason'], string> = {
    column_count_mismatch: 'Its cells don’t line up with the column names.',
    missing_value: `${column} is empty.`,
    invalid_date: `“${value}” isn’t a date.`,
    future_date: `“${value}” is in the future.`,
    missing_time: `“${value}” has no start time.`,
    invalid_time: `“${value}” isn’t a time of day.`,
    invalid_number: `${column} “${value}” isn’t a number.`,
    out_of_range: `${column} “${value}” is outside what Quotient can log.`,
    unknown_unit: `${column} “${value}” has a unit that Quotient doesn’t know.`,
    unknown_set_type: `“${value}” isn’t a kind of set that Quotient knows.`,
    empty_set: 'The set has no reps, time or distance.',
    too_many_sets: 'The workout has too many sets.',
    total_row: 'It’s a total of other rows.',
  };
  return descriptions[reason];
}

/** Returns the clause of a problem's detail that names the line, column or value, without its advice to API callers. */
export function getProblemCause(error: unknown): string {
  return error instanceof Error ? error.message.replace(/;.*/, '') : '';
}

export function getFileErrorMessages(error: unknown): Record<string, string> {
  const cause = getProblemCause(error);
  return {
    file_too_large: `This file is over ${MAX_IMPORT_MEGABYTES} MB. Export a shorter date range, or split the file.`,
    import_too_long: 'This file has too many rows. Export a shorter date range, or split the file.',
    import_empty: 'This file has no rows. Check the date range and export it again.',
    import_not_utf8:
      'Quotient can’t read this kind of file. If it’s a zip, unzip it first. From a spreadsheet, save it as “CSV UTF-8”.',
    import_unknown_format:
      'These aren’t the columns of an export that Quotient knows. Tap your app below to see which file to choose.',
    import_missing_column: `${cause}. Export it again, with that app set to English.`,
    import_malformed: `${cause}. Fix that row, or export the file again.`,
  };
}
