import fc from 'fast-check';

import { groupItems } from '../../src/collections/lists';
import { addDays, countDaysBetween } from '../../src/dates/localDate';
import { sumValues } from '../../src/math/statistics';
import { getWeekNumber } from '../../src/plan/chapters';
import { createGoalChanges } from '../../src/plan/createGoalChanges';
import { CARDIO_ACTIVITIES, GOAL_TYPES } from '../../src/plan/goalOptions';
import { EQUIPMENT_SETS, EXPERIENCE_LEVELS } from '../../src/profile/profileOptions';
import { workoutPlanDaySchema } from '../../src/records/schemas/workout';
import { listCardioSegments } from '../../src/training/cardio/cardioSegments';
import { createPlanDays, outlinePlan } from '../../src/training/planning/createPlanDays';
import {
  type DayOutline,
  getDeloadSetCount,
  type TrainingGoal,
  type TrainingProfile,
} from '../../src/training/planning/planWeeks';
import { createRecord } from '../support/createRecord';
import { getExercise } from '../support/trainingRecords';

const START_DATE = '2027-01-04';
const GOAL = createRecord('goals', { startDate: START_DATE, endDate: '2027-03-28' });
const PROFILE = createRecord('profiles');

function createPlan(goalOverrides: Partial<TrainingGoal>, profileOverrides: Partial<TrainingProfile> = {}) {
  const goal = { ...GOAL, ...goalOverrides };
  const profile = { ...PROFILE, ...profileOverrides };
  const days = outlinePlan(goal, profile);
  return { goal, profile, days, weeks: [...groupItems(days, (day) => getWeekNumber(START_DATE, day.date)).values()] };
}

const sumCardioMinutes = (days: DayOutline[]) => sumValues(days.map((day) => day.cardio?.durationSeconds ?? 0)) / 60;

describe('every plan', () => {
  const planArbitrary = fc
    .record({
      type: fc.constantFrom(...GOAL_TYPES),
      cardioActivity: fc.constantFrom(...CARDIO_ACTIVITIES),
      sessionCounts: fc
        .tuple(fc.nat(6), fc.nat(6))
        .filter(([strength, cardio]) => strength + cardio >= 1 && strength + cardio <= 6),
      dayCount: fc.integer({ min: 2, max: 363 }),
      hasEvent: fc.boolean(),
      profile: fc.record({
        equipment: fc.constantFrom(...EQUIPMENT_SETS),
        experience: fc.constantFrom(...EXPERIENCE_LEVELS),
      }),
    })
    .map(({ sessionCounts: [strengthDaysPerWeek, cardioDaysPerWeek], dayCount, hasEvent, profile, ...goal }) => {
      const endDate = addDays(START_DATE, dayCount);
      const eventDate = hasEvent && goal.type === 'endurance' ? endDate : null;
      return createPlan({ ...goal, strengthDaysPerWeek, cardioDaysPerWeek, endDate, eventDate }, profile);
    });

  function checkPlans(assertion: (plan: ReturnType<typeof createPlan>) => void) {
    fc.assert(fc.property(planArbitrary, assertion), { seed: 6, numRuns: 200 });
  }

  it('consists of valid records', () => {
    checkPlans(({ goal, profile }) => {
      const days = createPlanDays(goal, profile);
      expect(
        days.filter((day) => !workoutPlanDaySchema.safeParse({ ...day, updatedAt: goal.updatedAt }).success),
      ).toEqual([]);
    });
  });

  it('starts on the start date', () => {
    checkPlans(({ days }) => expect(days[0]?.date).toBe(START_DATE));
  });

  it('uses only the equipment of the member', () => {
    const allowedEquipment = { bodyweight: /^bodyweight$/, dumbbells: /^(bodyweight|dumbbell)$/, gym: /./ };
    checkPlans(({ days, profile }) => {
      for (const exerciseId of new Set(days.flatMap((day) => day.items.map((item) => item.exerciseId)))) {
        expect(getExercise(exerciseId).equipment).toMatch(allowedEquipment[profile.equipment]);
      }
    });
  });

  it('lists an exercise once in a workout', () => {
    checkPlans(({ days }) => {
      expect(days.filter(({ items }) => new Set(items.map((item) => item.exerciseId)).size < items.length)).toEqual([]);
    });
  });

  it('has one workout a day at most', () => {
    checkPlans(({ days }) => expect(new Set(days.map((day) => day.date)).size).toBe(days.length));
  });

  it('has a rest day in any seven days', () => {
    checkPlans(({ days }) => {
      expect(days.filter((day, index) => days[index + 6]?.date === addDays(day.date, 6))).toEqual([]);
    });
  });

  it('keeps full-body sessions off consecutive days', () => {
    checkPlans(({ days }) => {
      const dates = days.filter((day) => day.title.startsWith('Full body')).map((day) => day.date);
      expect(dates.filter((date, index) => dates[index + 1] === addDays(date, 1))).toEqual([]);
    });
  });

  it('covers squat, hinge, push and pull in each whole week of strength work', () => {
    checkPlans(({ weeks, goal }) => {
      const wholeWeekCount =
        goal.strengthDaysPerWeek > 0 ? Math.floor(countDaysBetween(START_DATE, goal.endDate) / 7) : 0;
      for (const week of weeks.slice(0, wholeWeekCount)) {
        const patterns = week.flatMap((day) =>
          day.items.map((item) => getExercise(item.exerciseId).pattern.split('_').at(-1)),
        );
        expect(patterns).toEqual(expect.arrayContaining(['squat', 'hinge', 'push', 'pull']));
      }
    });
  });

  it('deloads in every fifth week and no other', () => {
    checkPlans(({ days, goal }) => {
      const trainingDays = days.filter((day) => day.date !== goal.eventDate);
      expect(trainingDays.filter((day) => day.isDeload !== (getWeekNumber(START_DATE, day.date) % 5 === 0))).toEqual(
        [],
      );
    });
  });

  it('has fewer sets in a deload workout than a week earlier', () => {
    const countSets = (day?: DayOutline) => sumValues(day?.items.map((item) => item.sets) ?? []);
    checkPlans(({ days }) => {
      const daysByDate = new Map(days.map((day) => [day.date, day]));
      const deloadDays = days.filter((day) => day.isDeload && day.kind === 'strength');
      expect(deloadDays.filter((day) => countSets(day) >= countSets(daysByDate.get(addDays(day.date, -7))))).toEqual(
        [],
      );
    });
  });

  it('grows weekly cardio time by at most 10% over its previous peak', () => {
    checkPlans(({ weeks }) => {
      const minutes = weeks.map(sumCardioMinutes);
      expect(minutes.filter((value, index) => index > 0 && value > 1.1 * Math.max(...minutes.slice(0, index)))).toEqual(
        [],
      );
    });
  });

  it('keeps at least 78% of the cardio time easy in each week before the taper', () => {
    checkPlans(({ weeks }) => {
      for (const week of weeks.slice(0, -3)) {
        const hardSegments = week.flatMap((day) => listCardioSegments(day.cardio)).filter((segment) => segment.isHard);
        const hardMinutes = sumValues(hardSegments.map((segment) => segment.endSeconds - segment.startSeconds)) / 60;
        expect(hardMinutes).toBeLessThanOrEqual(0.22 * sumCardioMinutes(week));
      }
    });
  });
});

describe('strength plans', () => {
  it.each([
    [1, ['Full body']],
    [3, ['Full body A', 'Full body B', 'Full body C']],
    [4, ['Upper A', 'Lower A', 'Upper B', 'Lower B']],
    [5, ['Upper', 'Lower', 'Push', 'Pull', 'Legs']],
    [6, ['Push A', 'Pull A', 'Legs A', 'Push B', 'Pull B', 'Legs B']],
  ])('split %d days into %j', (strengthDaysPerWeek, expectedTitles) => {
    expect(createPlan({ strengthDaysPerWeek }).weeks[0]?.map((day) => day.title)).toEqual(expectedTitles);
  });

  it('leave every load to progression', () => {
    expect(new Set(createPlan({}).days.flatMap((day) => day.items.map((item) => item.weightKg)))).toEqual(
      new Set([null]),
    );
  });

  it('deload 1, 2, 3, 4 and 5 sets to 1, 1, 2, 2 and 3', () => {
    expect([1, 2, 3, 4, 5].map(getDeloadSetCount)).toEqual([1, 1, 2, 2, 3]);
  });
});

describe('endurance plans', () => {
  const goal = { type: 'endurance', strengthDaysPerWeek: 0, cardioDaysPerWeek: 3 } as const;

  it('build, deload and taper for two weeks', () => {
    expect(createPlan(goal).weeks.map(sumCardioMinutes)).toEqual([
      84, 91, 99, 107, 63, 116, 126, 137, 149, 90, 105, 76,
    ]);
  });

  it('start a beginner with run-walk', () => {
    expect(createPlan(goal, { experience: 'beginner' }).days[0]?.cardio).toMatchObject({
      style: 'run_walk',
      interval: { workSeconds: 60, recoverySeconds: 90 },
    });
  });

  it('never put three of four runs in a row', () => {
    const [firstWeek = []] = createPlan({ ...goal, strengthDaysPerWeek: 2, cardioDaysPerWeek: 4 }).weeks;
    expect(firstWeek.filter((day) => day.cardio).map((day) => countDaysBetween(START_DATE, day.date))).toEqual([
      1, 2, 4, 6,
    ]);
  });

  it('put the long run on the weekend when they start midweek', () => {
    expect(createPlan({ ...goal, startDate: '2027-01-07' }).days.find((day) => day.title === 'Long run')?.date).toBe(
      '2027-01-09',
    );
  });

  it('end with a rest day and the event', () => {
    const lastDays = createPlan({ ...goal, eventDate: '2027-03-28' }).days.filter((day) => day.date >= '2027-03-27');
    expect(lastDays).toMatchObject([{ date: '2027-03-28', title: 'Event day' }]);
  });
});

describe('approving a goal', () => {
  const existingPlanDays = [
    createRecord('workout-plan-days', { goalId: GOAL.id, date: '2027-01-03', title: 'Past' }),
    createRecord('workout-plan-days', { goalId: GOAL.id, date: '2027-01-04', title: 'Remaining' }),
    createRecord('workout-plan-days', { goalId: null, date: '2027-01-05', title: 'Scheduled by the member' }),
  ];
  const draft = { goal: GOAL, chapters: [], notes: [] };
  const dayChanges = createGoalChanges({
    draft,
    statement: '',
    profile: PROFILE,
    existingGoals: [GOAL],
    existingPlanDays,
    createId: () => 'new-id',
  }).filter((change) => change.entity === 'workout-plan-days');

  it('creates 36 days for 12 weeks of three sessions', () => {
    expect(dayChanges.filter((change) => change.record.goalId === 'new-id')).toHaveLength(36);
  });

  it('removes only the remaining days of the old goal', () => {
    expect(dayChanges.filter((change) => change.isDeleted).map((change) => change.record.title)).toEqual(['Remaining']);
  });
});
