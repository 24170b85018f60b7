import type { EntityName } from '@core/records/entities';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';

import { bodyEntities } from './entities/body';
import { foodEntities } from './entities/food';
import { mealEntities } from './entities/meals';
import { planEntities } from './entities/plan';
import { trainingEntities } from './entities/training';
import type { EntityDefinitions } from './entityDefinition';

export const ENTITY_REGISTRY: EntityDefinitions<EntityName> = {
  ...planEntities,
  ...foodEntities,
  ...mealEntities,
  ...bodyEntities,
  ...trainingEntities,
  'chat-messages': { typeName: 'ChatMessage', dateColumn: 'local_date', isReadOnly: true },
  proposals: { typeName: 'Proposal', dateColumn: 'local_date', isReadOnly: true },
};

export function getTableName(entity: EntityName): string {
  return entity.replaceAll('-', '_');
}

export function getFieldNames(entity: EntityName): string[] {
  return Object.keys(ENTITY_SCHEMAS[entity].shape);
}

/** Returns the column of a record field: `kcal_per_100g` for `kcalPer100g`. */
export function getColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]|\d+/g, (part) => `_${part.toLowerCase()}`);
}

/** Returns the select list that gives each row the shape of the entity's record. */
export function getSelectList(entity: EntityName): string {
  return getFieldNames(entity)
    .map((fieldName) => `${getColumnName(fieldName)} AS "${fieldName}"`)
    .join(', ');
}
