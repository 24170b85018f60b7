import { formatDate } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import { listDraftItems, listPerformedExercises, type WorkoutDraft } from '@core/training/capture/workoutDraft';
import { prescribeExercise } from '@core/training/progression/prescribeWorkout';
import { createPastSession } from '@core/training/session/sessionLifecycle';
import {
  createFinishedSessionChanges,
  createPlanDay,
  createPlanDayChange,
  DEFAULT_WORKOUT_TITLE,
  type Session,
} from '@core/training/workoutRecords';
import { randomUUID } from 'expo-crypto';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Row } from '@/components/ui/layout/Flex';
import { useStartSession } from '@/hooks/training/useStartSession';
import { useTrainingContext } from '@/hooks/training/useTrainingContext';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { closeScreen } from '@/lib/navigation';
import { advanceToRoute, getSessionRoute } from '@/lib/training/trainingRoutes';

import { ScheduleSheet } from '../common/ScheduleSheet';
import { SessionDetailsSheet } from '../common/SessionDetailsSheet';

/** Starts, schedules or logs a draft. Nothing is saved while an exercise is unmatched, so none is dropped silently. */
export function DraftActions({ draft, onSaved }: { draft: WorkoutDraft; onSaved: () => void }): ReactElement {
  const saveChanges = useSaveChanges();
  const context = useTrainingContext();
  const { startSession } = useStartSession();
  const [isScheduling, setIsScheduling] = useState(false);
  const [pastSession, setPastSession] = useState<Session | null>(null);
  const { exercises, cardio, planDay } = draft;
  const title = draft.title.trim() || DEFAULT_WORKOUT_TITLE;
  const items = listDraftItems(exercises);
  const isIncomplete = items.length === 0 || items.length < exercises.length;

  async function startDraft(): Promise<void> {
    if (await startSession({ title, items: items.map((item) => prescribeExercise(item, false, context)) })) onSaved();
  }

  async function scheduleDraft(date: LocalDate): Promise<void> {
    const day = createPlanDay({ id: randomUUID(), date, kind: 'strength', title, items });
    if (!(await saveChanges([createPlanDayChange(day)], `Scheduled for ${formatDate(date, 'EEEE, MMM d')}`))) return;
    closeScreen();
    onSaved();
  }

  function openDetails(): void {
    const { activity = null, ...extent } = cardio ?? {};
    const kind = cardio ? 'cardio' : 'strength';
    const planFields = planDay && { planDayId: planDay.id, localDate: planDay.date, isDeload: planDay.isDeload };
    setPastSession(
      createPastSession(
        { id: randomUUID(), title, kind, cardioActivity: activity, ...extent, ...planFields },
        new Date(),
      ),
    );
  }

  async function saveAsDone(session: Session): Promise<void> {
    if (!(await saveChanges(createFinishedSessionChanges(session, listPerformedExercises(exercises))))) return;
    setPastSession(null);
    advanceToRoute(getSessionRoute(session.id));
    onSaved();
  }

  return (
    <>
      {cardio || planDay ? (
        <Button label="Save as done" onPress={openDetails} />
      ) : (
        <>
          <Row align="stretch">
            <Button
              label="Schedule"
              variant="secondary"
              disabled={isIncomplete}
              onPress={() => setIsScheduling(true)}
            />
            <Button label="Save as done" variant="secondary" fill disabled={isIncomplete} onPress={openDetails} />
          </Row>
          <Button label="Start now" icon={Play} disabled={isIncomplete} onPress={startDraft} />
        </>
      )}
      {isScheduling && (
        <ScheduleSheet title="Schedule it" onSelect={scheduleDraft} onClose={() => setIsScheduling(false)} />
      )}
      {pastSession && (
        <SessionDetailsSheet
          title="Save as done"
          session={pastSession}
          onSave={saveAsDone}
          onClose={() => setPastSession(null)}
        />
      )}
    </>
  );
}
