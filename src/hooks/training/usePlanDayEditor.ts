import { editPlanDay, editRemainingDays, findEditProblem, type PlanDayEdit } from '@core/training/schedule/editPlanDay';
import { createPlanDayChange, type PlanDay } from '@core/training/workoutRecords';
import { formatCount } from '@core/units/formatNumber';

import { showToast } from '@/lib/toasts';

import { useSaveChanges } from '../useSaveChanges';
import { useUpcomingPlanDays } from './useWorkouts';

interface PlanDayEditor {
  editDay: (edit: PlanDayEdit, undoMessage?: string) => void;
  editRestOfPlan: (edit: PlanDayEdit) => void;
}

/** An edit that does not apply to `day` is explained in a toast and saves nothing. */
export function usePlanDayEditor(day: PlanDay): PlanDayEditor {
  const saveChanges = useSaveChanges();
  const upcomingDays = useUpcomingPlanDays();

  function validateEdit(edit: PlanDayEdit): boolean {
    const problem = findEditProblem(day, edit);
    if (problem) showToast({ message: problem });
    return problem === null;
  }

  return {
    editDay(edit, undoMessage) {
      if (validateEdit(edit)) void saveChanges([createPlanDayChange(editPlanDay(day, edit))], undoMessage);
    },
    editRestOfPlan(edit) {
      if (!validateEdit(edit)) return;
      const editedDays = editRemainingDays(upcomingDays, day, edit);
      void saveChanges(editedDays.map(createPlanDayChange), `${formatCount(editedDays.length, 'workout')} changed`);
    },
  };
}
