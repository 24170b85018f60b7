import { findLatestWeightKg, getMemberFacts, type MemberFacts } from '@core/plan/memberFacts';
import { useMemo } from 'react';

import { useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';

/** Returns null while no weight is logged. */
export function useMemberFacts(): MemberFacts | null {
  const profile = useProfile();
  const metrics = useRecords('metrics');
  const today = useToday();
  return useMemo(() => {
    const weightKg = findLatestWeightKg(metrics);
    return weightKg === null ? null : getMemberFacts(profile, weightKg, today);
  }, [profile, metrics, today]);
}
