import type { CommonFood } from '@core/nutrition/matching/commonFood';
import { createFoodIndex, type FoodIndex } from '@core/nutrition/matching/foodIndex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readData } from '@/lib/api/apiClient';
import type { Member } from '@/lib/auth/member';

const FOODS_KEY = 'common-foods/foods';
/** Stored apart from the foods, so that the check at start-up parses none of them. */
const VERSION_KEY = 'common-foods/version';

export interface FoodIndexState {
  index: FoodIndex;
  isLoading: boolean;
}

interface CommonFoodCache {
  state: StoreApi<FoodIndexState>;
  /** Reads the stored foods into `state` on the first call. */
  loadFoods: () => Promise<void>;
  /** Downloads the foods if the server has another version. A failure keeps the current ones. */
  refreshFoods: () => Promise<void>;
}

function createCommonFoodCache({ storage, session }: Member): CommonFoodCache {
  const state = createStore<FoodIndexState>(() => ({ index: createFoodIndex([]), isLoading: true }));
  let pendingRefresh: Promise<void> | null = null;
  let firstLoad: Promise<void> | null = null;

  function publishFoods(foods: CommonFood[]): void {
    state.setState({ index: createFoodIndex(foods), isLoading: false });
  }

  async function downloadFoods(): Promise<void> {
    const query = { version: (await storage.readValue<string>(VERSION_KEY)) ?? undefined };
    const { version, foods } = await readData(session.api.GET('/foods/common', { params: { query } }));
    if (!foods) return;
    publishFoods(foods);
    await storage.writeValues([
      [FOODS_KEY, foods],
      [VERSION_KEY, version],
    ]);
  }

  function refreshFoods(): Promise<void> {
    const finishRefresh = (): void => {
      pendingRefresh = null;
    };
    return (pendingRefresh ??= downloadFoods().then(finishRefresh, finishRefresh));
  }

  async function readFoods(): Promise<void> {
    const foods = await storage.readValue<CommonFood[]>(FOODS_KEY);
    // A download that finished first is at least as new.
    if (!state.getState().isLoading) return;
    if (foods) return publishFoods(foods);
    await storage.removeValues([VERSION_KEY]);
    await refreshFoods();
  }

  function loadFoods(): Promise<void> {
    const finishLoad = (): void => state.setState({ isLoading: false });
    return (firstLoad ??= readFoods().then(finishLoad, finishLoad));
  }

  return { state, loadFoods, refreshFoods };
}

const cachesByMember = new WeakMap<Member, CommonFoodCache>();

export function getCommonFoodCache(member: Member): CommonFoodCache {
  const cache = cachesByMember.get(member) ?? createCommonFoodCache(member);
  cachesByMember.set(member, cache);
  return cache;
}
