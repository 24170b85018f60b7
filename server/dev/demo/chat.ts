import { randomUUID } from 'node:crypto';

import { answerQuery } from '@core/coach/answers/answerQuery';
import type { CoachQuery } from '@core/coach/answers/coachQuery';
import type { MemberRecords } from '@core/coach/memberRecords';
import { addDays, getLocalInstant, getTimeOfDay, getWeekStart, type LocalDate } from '@core/dates/localDate';
import type { EntityName, EntityRecord, RecordChange } from '@core/records/entities';
import { ENTITY_SCHEMAS } from '@core/records/schemas/entitySchemas';

import { createMessage } from '../../src/coach/chat/messageStore';
import type { DemoContext } from './demoContext';
import { createFoodHistory } from './food';
import { createTrainingHistory } from './training';

/** The generators are seeded, so these logs have the values of the stored ones. */
function createDemoRecords(context: DemoContext): MemberRecords {
  const { now, today, profile, goal } = context;
  const history = [...createFoodHistory(context), ...createTrainingHistory(context)];
  const listHistory = <Name extends EntityName>(entity: Name): EntityRecord<Name>[] =>
    history
      .filter((change) => change.entity === entity)
      .map(
        ({ record }) => ENTITY_SCHEMAS[entity].parse({ ...record, updatedAt: now.toISOString() }) as EntityRecord<Name>,
      );
  return {
    now,
    today,
    profile,
    getLocalTime: getTimeOfDay,
    goals: [goal],
    foodEntries: listHistory('food-entries'),
    sessions: listHistory('workout-sessions'),
    setLogs: listHistory('set-logs'),
    chapters: [],
    planDays: [],
    customExercises: [],
    metrics: [],
    weights: [],
    intakes: [],
    doseLogs: [],
  };
}

function createExchange(
  records: MemberRecords,
  localDate: LocalDate,
  question: string,
  query: CoachQuery,
): RecordChange[] {
  const { text, cards } = answerQuery({ ...records, today: localDate }, query);
  const [askedAt = '', answeredAt = ''] = ['21:10', '21:11'].map((time) =>
    getLocalInstant(localDate, time).toISOString(),
  );
  return [
    createMessage({ id: randomUUID(), role: 'user', kind: 'chat', text: question, localDate, createdAt: askedAt }),
    createMessage({ id: randomUUID(), role: 'coach', kind: 'chat', text, cards, localDate, createdAt: answeredAt }),
  ].map((record) => ({ entity: 'chat-messages', record }));
}

/** Two earlier questions. The app requests today's morning message and the weekly check-in itself. */
export function createChatHistory(context: DemoContext): RecordChange[] {
  const records = createDemoRecords(context);
  const squatDate = addDays(context.today, -3);
  const proteinDate = addDays(context.today, -1);
  const weekStart = getWeekStart(proteinDate);
  return [
    ...createExchange(records, squatDate, 'Is my squat going up?', {
      type: 'exercise',
      name: 'squat',
      period: { from: addDays(squatDate, -80), to: squatDate },
    }),
    ...createExchange(records, proteinDate, 'How was my protein last week?', {
      type: 'summary',
      series: 'proteinG',
      period: { from: addDays(weekStart, -7), to: addDays(weekStart, -1) },
    }),
  ];
}
