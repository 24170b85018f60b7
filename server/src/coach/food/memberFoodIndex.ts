import { listMemberFoods } from '@core/nutrition/diary/memberFoods';
import { extendFoodIndex, type FoodIndex } from '@core/nutrition/matching/foodIndex';
import type { Pool } from 'pg';

import { getFoodIndex } from '../../foods/foodCatalog';
import { listRecords } from '../../sync/readRecords';

/** Returns an index of the bundled foods and the member's own foods and recipes. */
export async function loadMemberFoodIndex(pool: Pool, userId: string): Promise<FoodIndex> {
  const [baseIndex, foodItems, recipes] = await Promise.all([
    getFoodIndex(pool),
    listRecords(pool, userId, 'food-items'),
    listRecords(pool, userId, 'recipes'),
  ]);
  const memberFoods = listMemberFoods({ foodItems, recipes });
  return memberFoods.length === 0 ? baseIndex : extendFoodIndex(baseIndex, memberFoods);
}
