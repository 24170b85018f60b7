import type { RecordsByEntity } from './schemas/entitySchemas';
import type { BaseRecord } from './schemas/fields';

/** Every synced entity. An entity comes after those it references, and writes are applied in this order. */
export const ENTITY_NAMES = [
  'profiles',
  'goals',
  'chapters',
  'food-items',
  'recipes',
  'saved-meals',
  'meal-plan-entries',
  'grocery-items',
  'food-entries',
  'intakes',
  'dose-logs',
  'metrics',
  'exercises',
  'workout-plan-days',
  'workout-sessions',
  'set-logs',
  'chat-messages',
  'proposals',
] as const;
export type EntityName = (typeof ENTITY_NAMES)[number];

export const MAX_SYNC_BATCH_SIZE = 500;

export type EntityRecord<Name extends EntityName = EntityName> = RecordsByEntity[Name];

/** A record's own fields, without its id and sync timestamps. */
export type RecordFields<StoredRecord extends BaseRecord> = Omit<StoredRecord, keyof BaseRecord>;

/** A record before the store gives it sync timestamps. */
export type UnsavedRecord<StoredRecord extends BaseRecord> = Omit<StoredRecord, 'updatedAt' | 'deletedAt'>;

/** A record to create, replace or, with `isDeleted`, delete. */
export type RecordChange = {
  [Name in EntityName]: {
    entity: Name;
    record: UnsavedRecord<EntityRecord<Name>>;
    isDeleted?: boolean;
    /** Backdates the change, so that an import loses to an edit or a deletion made on another phone. */
    updatedAt?: string;
  };
}[EntityName];
