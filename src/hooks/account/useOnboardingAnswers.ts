import { getLocalDate } from '@core/dates/localDate';
import type { UnsavedRecord } from '@core/records/entities';
import type { Profile } from '@core/records/schemas/profile';
import { createMetric } from '@core/recovery/createMetric';
import { METRIC_RANGES } from '@core/recovery/metricOptions';
import { WEIGHT_UNITS } from '@core/units/conversions';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import {
  DEFAULT_MORNING_TIME,
  type HeightAnswers,
  type IdentityAnswers,
  readBirthYear,
  readHeightCm,
} from '@/lib/account/profileAnswers';
import { readNumberInput } from '@/lib/numberInput';

import { useDraft } from '../useDraft';
import { useMember } from '../useMember';
import { useSaveChanges } from '../useSaveChanges';

interface Answers
  extends
    IdentityAnswers,
    HeightAnswers,
    Pick<Profile, 'activityLevel' | 'experience' | 'equipment' | 'diet' | 'allergies'> {
  weightText: string;
}

export type AnswerErrors = Partial<Record<'birthYear' | 'sex' | 'height' | 'weight', string | null>>;

interface OnboardingAnswers {
  answers: Answers;
  errors: AnswerErrors;
  changeAnswers: (changedAnswers: Partial<Answers>) => void;
  /** Saves the profile and the first weight. Resolves with false when nothing was saved. */
  saveProfile: (disclaimerAcceptedAt: string) => Promise<boolean>;
}

const DEFAULT_PREFERENCES = {
  sharesCycleDataWithCoach: false,
  morningMessageTime: DEFAULT_MORNING_TIME,
  hasDoseReminders: true,
  showsIntakeNamesInReminders: false,
  visibleMetricCards: null,
  barWeightKg: null,
  plateWeightsKg: null,
};

function createInitialAnswers(): Answers {
  return {
    birthYearText: '',
    sex: null,
    isPregnantOrBreastfeeding: false,
    units: getLocales()[0].regionCode === 'US' ? 'imperial' : 'metric',
    centimetersText: '',
    feetText: '',
    inchesText: '',
    weightText: '',
    activityLevel: 'light',
    experience: 'beginner',
    equipment: 'gym',
    diet: 'omnivore',
    allergies: [],
  };
}

export function useOnboardingAnswers(): OnboardingAnswers {
  const { user } = useMember();
  const saveChanges = useSaveChanges();
  const [draftAnswers, setDraftAnswers] = useDraft<Answers>('onboarding-answers');
  const answers = draftAnswers ?? createInitialAnswers();
  const { birthYearText, centimetersText, feetText, inchesText, weightText, sex, ...choices } = answers;
  const birthYear = readBirthYear(answers, new Date().getFullYear());
  const height = readHeightCm(answers);
  const weight = readNumberInput(weightText, METRIC_RANGES.weight, WEIGHT_UNITS[answers.units]);

  async function saveProfile(disclaimerAcceptedAt: string): Promise<boolean> {
    if (!sex || birthYear.value === null || height.value === null || weight.value === null) return false;
    const now = new Date();
    const profile: UnsavedRecord<Profile> = {
      ...choices,
      ...DEFAULT_PREFERENCES,
      id: user.id,
      sex,
      birthYear: birthYear.value,
      heightCm: height.value,
      disclaimerAcceptedAt,
      tz: getCalendars()[0].timeZone ?? 'UTC',
      glucoseUnit: answers.units === 'imperial' ? 'mg_dl' : 'mmol_l',
    };
    const firstWeight = createMetric({
      id: randomUUID(),
      type: 'weight',
      value: weight.value,
      at: now.toISOString(),
      localDate: getLocalDate(now),
      source: 'manual',
    });
    const isSaved = await saveChanges([
      { entity: 'profiles', record: profile },
      { entity: 'metrics', record: firstWeight },
    ]);
    if (isSaved) setDraftAnswers(null);
    return isSaved;
  }

  return {
    answers,
    saveProfile,
    errors: {
      birthYear: birthYear.error,
      sex: sex ? null : 'Choose one to continue.',
      height: height.error,
      weight: weight.error,
    },
    changeAnswers: (changedAnswers) => setDraftAnswers({ ...answers, ...changedAnswers }),
  };
}
