import { createReferences, type EntityDefinitions } from '../entityDefinition';

export const trainingEntities: EntityDefinitions<'exercises' | 'workout-plan-days' | 'workout-sessions' | 'set-logs'> =
  {
    exercises: { typeName: 'CustomExercise' },
    'workout-plan-days': {
      typeName: 'WorkoutPlanDay',
      dateColumn: 'date',
      getReferences: (day) => [
        ...createReferences('goals', [day.goalId]),
        ...createReferences('workout-plan-days', [day.lighterOf]),
        ...createReferences(
          'exercises',
          day.items.map((item) => item.exerciseId),
        ),
      ],
    },
    'workout-sessions': {
      typeName: 'WorkoutSession',
      dateColumn: 'local_date',
      getReferences: (session) => [
        ...createReferences('workout-plan-days', [session.planDayId]),
        ...createReferences(
          'exercises',
          session.items.map((item) => item.exerciseId),
        ),
      ],
    },
    'set-logs': {
      typeName: 'SetLog',
      dateColumn: 'local_date',
      getReferences: (setLog) => [
        ...createReferences('workout-sessions', [setLog.sessionId]),
        ...createReferences('exercises', [setLog.exerciseId]),
      ],
    },
  };
