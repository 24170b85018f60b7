import { getLocalDate } from '@core/dates/localDate';
import { router } from 'expo-router';

import { useDraft } from '@/hooks/useDraft';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';
import type { ApiSchemas } from '@/lib/api/apiTypes';
import {
  createCapturedFormDraft,
  INTAKE_FORM_DRAFT_NAME,
  type IntakeFormDraft,
  type IntakeSource,
} from '@/lib/intakes/intakeForm';
import { redirectToFoodLog } from '@/lib/intakes/intakeNavigation';

type DraftResult = ApiSchemas['IntakeDraftResult'];

interface IntakeCapture {
  requestDraft: (input: { text: string } | { mediaIds: string[] }) => Promise<DraftResult>;
  /** Replaces the capture screen with the filled form, or with food logging for a protein product. */
  reviewDraft: (result: DraftResult, source: IntakeSource) => void;
  openForm: () => void;
}

export function useIntakeCapture(): IntakeCapture {
  const api = useApi();
  const [, setFormDraft] = useDraft<IntakeFormDraft>(INTAKE_FORM_DRAFT_NAME);
  const openForm = (): void => router.replace('/intakes/new');

  return {
    openForm,
    requestDraft: (input) =>
      readData(api.POST('/coach/draft-intake', { body: { ...input, localDate: getLocalDate(new Date()) } })),
    reviewDraft({ draft, isProteinProduct }, source) {
      if (isProteinProduct) return redirectToFoodLog(draft.name ?? '');
      setFormDraft(createCapturedFormDraft(draft, source));
      openForm();
    },
  };
}
