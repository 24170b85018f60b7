import { useState } from 'react';

import {
  changeFormValues,
  type IntakeFormDraft,
  type IntakeFormErrors,
  type IntakeFormValues,
  validateIntakeForm,
} from '@/lib/intakes/intakeForm';
import { showToast } from '@/lib/toasts';

export interface IntakeForm extends IntakeFormDraft {
  /** Empty until the first call of `validateValues`. */
  errors: IntakeFormErrors;
  changeValues: (changes: Partial<IntakeFormValues>) => void;
  resetDraft: (draft: IntakeFormDraft) => void;
  /** Shows the errors, and returns whether there are none. */
  validateValues: () => boolean;
}

export function useIntakeForm(initialDraft: IntakeFormDraft, onChange?: (draft: IntakeFormDraft) => void): IntakeForm {
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = validateIntakeForm(draft.values);

  return {
    ...draft,
    errors: showsErrors ? errors : {},
    changeValues(changes) {
      const nextDraft = changeFormValues(draft, changes);
      setDraft(nextDraft);
      onChange?.(nextDraft);
    },
    resetDraft(nextDraft) {
      setDraft(nextDraft);
      setShowsErrors(false);
    },
    validateValues() {
      const firstError = Object.values(errors).find(Boolean);
      setShowsErrors(true);
      // The field with the error may be scrolled out of view.
      if (firstError) showToast({ message: `Not saved yet. ${firstError}` });
      return !firstError;
    },
  };
}
