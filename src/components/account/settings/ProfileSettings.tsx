import { getCalorieLimit } from '@core/plan/calorieLimit';
import { changeTargets } from '@core/plan/goalHistory';
import { getMemberFacts } from '@core/plan/memberFacts';
import { computeTargets } from '@core/plan/targets';
import type { Profile } from '@core/records/schemas/profile';
import { formatNumber } from '@core/units/formatNumber';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { useDiscardGuard } from '@/components/ui/overlays/useDiscardGuard';
import { Text } from '@/components/ui/Text';
import { useActiveGoal } from '@/hooks/plan/useGoal';
import { useMemberFacts } from '@/hooks/plan/useMemberFacts';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import {
  createHeightAnswers,
  type HeightAnswers,
  type IdentityAnswers,
  readBirthYear,
  readHeightCm,
} from '@/lib/account/profileAnswers';
import { closeScreen } from '@/lib/navigation';
import type { Goal } from '@core/records/schemas/goal';

import { ActivityFields, ExperienceFields } from '../profile/choiceFields';
import { HeightFields } from '../profile/HeightFields';
import { IdentityFields } from '../profile/IdentityFields';
import { SettingsPage } from './SettingsPage';

type ProfileForm = IdentityAnswers & HeightAnswers & Pick<Profile, 'activityLevel' | 'experience'>;

/** Returns the active goal at the calorie limit of `profile`, or null when its target is already within that limit. */
function useRaisedGoal(profile: Profile | null): { goal: Goal; explanation: string } | null {
  const today = useToday();
  const goal = useActiveGoal();
  const weightKg = useMemberFacts()?.weightKg;
  if (!profile || !goal || !weightKg) return null;
  const member = getMemberFacts(profile, weightKg, today);
  const { minKcal, explanation } = getCalorieLimit(member, goal.targetWeightKg);
  if (goal.targetKcal >= minKcal) return null;
  return {
    goal: changeTargets(goal, computeTargets(member, goal.type, minKcal, { proteinG: goal.proteinG }), today),
    explanation,
  };
}

export function ProfileSettings(): ReactElement {
  const profile = useProfile();
  const saveChanges = useSaveChanges();
  const [edits, setEdits] = useState<Partial<ProfileForm> | null>(null);
  const { discardSheet, allowLeaving } = useDiscardGuard(edits !== null);

  const form: ProfileForm = {
    ...profile,
    ...createHeightAnswers(profile),
    birthYearText: String(profile.birthYear),
    ...edits,
  };
  const { sex, isPregnantOrBreastfeeding, activityLevel, experience } = form;
  const birthYear = readBirthYear(form, new Date().getFullYear());
  const height = readHeightCm(form);
  const editedProfile =
    edits && sex && birthYear.value !== null && height.value !== null
      ? {
          ...profile,
          sex,
          isPregnantOrBreastfeeding,
          activityLevel,
          experience,
          birthYear: birthYear.value,
          heightCm: height.value,
        }
      : null;
  const raisedGoal = useRaisedGoal(editedProfile);
  const groupProps = {
    values: form,
    onChange: (changedValues: Partial<ProfileForm>) => setEdits({ ...edits, ...changedValues }),
  };

  async function saveProfile(record: Profile): Promise<void> {
    const goalChanges = raisedGoal ? [{ entity: 'goals' as const, record: raisedGoal.goal }] : [];
    if (!(await saveChanges([{ entity: 'profiles', record }, ...goalChanges], 'Profile saved'))) return;
    allowLeaving();
    closeScreen();
  }

  const footer = (
    <>
      {raisedGoal && (
        <Text variant="caption" color="textSecondary">
          Saving raises your daily target to {formatNumber(raisedGoal.goal.targetKcal)} kcal. {raisedGoal.explanation}
        </Text>
      )}
      <Button label="Save" disabled={!editedProfile} onPress={() => editedProfile && saveProfile(editedProfile)} />
    </>
  );
  return (
    <SettingsPage title="Profile" footer={footer}>
      <IdentityFields {...groupProps} errors={{ birthYear: birthYear.error }} />
      <HeightFields {...groupProps} error={height.error} />
      <ActivityFields {...groupProps} />
      <ExperienceFields {...groupProps} />
      {discardSheet}
    </SettingsPage>
  );
}
