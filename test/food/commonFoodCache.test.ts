import { getCommonFoodCache } from '@/lib/food/commonFoodCache';

import { EGG } from '../../core/__tests__/nutrition/diary/sampleFoods';
import { dropRequest, type SimulatedPhone, startPhone } from '../support/simulatedPhone';

const CREDENTIALS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  user: { id: 'member', email: 'member@example.com' },
};

function serveFoods(phone: SimulatedPhone, version: string, name: string) {
  phone.device.transport = async ({ url }) => {
    const foods = url.endsWith(`version=${version}`) ? null : [{ ...EGG, name }];
    return { status: 200, body: JSON.stringify({ version, foods }) };
  };
}

/** Returns a restarted phone that has stored version 1 of the foods. */
async function startPhoneWithFoods() {
  const phone = await startPhone('https://api.example', CREDENTIALS);
  serveFoods(phone, '1', 'Egg');
  await getCommonFoodCache(phone.getMember()).refreshFoods();
  await phone.restartApp();
  const cache = getCommonFoodCache(phone.getMember());
  const listFoodNames = () => [...cache.state.getState().index.foodsById.values()].map(({ name }) => name);
  return { phone, cache, listFoodNames };
}

test('the start-up check of a current version loads no foods', async () => {
  const { cache, listFoodNames } = await startPhoneWithFoods();
  await cache.refreshFoods();
  expect(listFoodNames()).toEqual([]);
});

test('a failed refresh keeps the stored foods', async () => {
  const { phone, cache, listFoodNames } = await startPhoneWithFoods();
  phone.device.transport = dropRequest;
  await cache.refreshFoods();
  await cache.loadFoods();
  expect(listFoodNames()).toEqual(['Egg']);
});

test('a new version replaces the loaded foods', async () => {
  const { phone, cache, listFoodNames } = await startPhoneWithFoods();
  await cache.loadFoods();
  serveFoods(phone, '2', 'Hen egg');
  await cache.refreshFoods();
  expect(listFoodNames()).toEqual(['Hen egg']);
});

test('unreadable stored foods are downloaded again', async () => {
  const { phone, cache, listFoodNames } = await startPhoneWithFoods();
  phone.storage.values.set('quotient/members/member/common-foods/foods', '[{"id":');
  await cache.loadFoods();
  expect(phone.requestPaths).toEqual(['/foods/common', '/foods/common']);
  expect(listFoodNames()).toEqual(['Egg']);
});
