import type { HealthStore } from '@/lib/adapters/healthStore';

export function createFakeHealthStore(): HealthStore {
  return { displayName: 'Apple Health' };
}
