import { formatDate } from '@core/dates/formatDate';
import type { EntityName } from '@core/records/entities';

import { getRecordDate } from '@/storage/recordIndex';
import type { QueuedWrite } from '@/storage/writeQueue';

/** What members call each entity, and the screen that edits it; `:id` stands for the record's id. */
const ENTITY_DISPLAY: Record<EntityName, { label: string; route: string }> = {
  profiles: { label: 'Profile', route: '/settings/profile' },
  goals: { label: 'Goal', route: '/settings/targets' },
  chapters: { label: 'Plan chapter', route: '/settings/targets' },
  'food-items': { label: 'Custom food', route: '/food/items/:id' },
  recipes: { label: 'Recipe', route: '/recipes/:id' },
  'saved-meals': { label: 'Saved meal', route: '/food/saved-meals/:id' },
  'meal-plan-entries': { label: 'Planned meal', route: '/food?segment=meals' },
  'grocery-items': { label: 'Grocery item', route: '/groceries' },
  'food-entries': { label: 'Food', route: '/food/entries/:id' },
  intakes: { label: 'Supplement or medicine', route: '/intakes/:id' },
  'dose-logs': { label: 'Dose', route: '/body?segment=meds' },
  metrics: { label: 'Body reading', route: '/metrics/edit?id=:id' },
  exercises: { label: 'Custom exercise', route: '/exercises/:id' },
  'workout-plan-days': { label: 'Planned workout', route: '/workouts/days/:id' },
  'workout-sessions': { label: 'Workout', route: '/workouts/:id' },
  'set-logs': { label: 'Set', route: '/training?segment=history' },
  'chat-messages': { label: 'Message', route: '/coach' },
  proposals: { label: 'Proposal', route: '/coach' },
};

const OUTDATED_APP_REASON = 'This version of the app can’t sync it. Update Quotient, then retry.';
const REASONS: Record<NonNullable<QueuedWrite['error']>['code'], string> = {
  invalid_record: 'One of its values is out of range or unreadable.',
  unknown_reference: 'It belongs to something that hasn’t synced. Fix that first, then retry.',
  clock_skew: 'Your phone’s clock is ahead. Correct it, then retry.',
  unknown_entity: OUTDATED_APP_REASON,
  read_only_entity: OUTDATED_APP_REASON,
};

interface FailedWriteText {
  overline: string;
  title: string;
  reason: string;
  editRoute: string;
}

export function describeFailedWrite({ entity, record, error }: QueuedWrite): FailedWriteText {
  const { label, route } = ENTITY_DISPLAY[entity];
  const date = getRecordDate(record);
  const name = 'name' in record ? record.name.trim() : '';
  return {
    overline: [name && label, date && formatDate(date), record.deletedAt && 'deleted'].filter(Boolean).join(' · '),
    title: name || label,
    reason: REASONS[error?.code ?? 'invalid_record'],
    editRoute: route.replace(':id', record.id),
  };
}
