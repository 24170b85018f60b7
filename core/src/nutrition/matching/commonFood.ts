import type { Food } from '../food';

/** Grocery aisles, in the order of a walk through a store. */
export const AISLES = [
  'produce',
  'meat',
  'seafood',
  'dairy',
  'bakery',
  'grains',
  'canned',
  'condiments',
  'spices',
  'baking',
  'snacks',
  'frozen',
  'drinks',
  'prepared',
] as const;
export type Aisle = (typeof AISLES)[number];

export const LOWEST_FOOD_RANK = 5;

/** A food with a plain name and labels, of the list that the phone caches. */
export interface CommonFood extends Food {
  aliases: string[];
  /** Popularity, from 1 (a staple) to `LOWEST_FOOD_RANK`. */
  rank: number;
  aisle: Aisle;
}

export type SearchableFood = Food & Partial<Pick<CommonFood, 'aliases' | 'rank' | 'aisle'>>;
