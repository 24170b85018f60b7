import { type CustomExerciseInput, parseCustomExercise } from '@core/training/catalog/customExerciseInput';
import type { Exercise } from '@core/training/exerciseOptions';

import { createRecord } from '../../support/createRecord';

const TIRE_FLIP: CustomExerciseInput = {
  name: 'Tire flip',
  primaryMuscle: 'glutes',
  equipment: 'other',
  measure: null,
  videoLink: '',
};

function parseInput(changes: Partial<CustomExerciseInput>, otherExercises: Exercise[] = []) {
  return parseCustomExercise({ ...TIRE_FLIP, ...changes }, otherExercises);
}

describe('parseCustomExercise', () => {
  it('needs only a name, a muscle and equipment', () => {
    expect(parseInput({}).fields).toEqual({
      name: 'Tire flip',
      primaryMuscle: 'glutes',
      equipment: 'other',
      measure: 'weight_reps',
      demoUrl: null,
    });
  });

  it('removes extra spaces from the name', () => {
    expect(parseInput({ name: ' Tire   flip ' }).fields?.name).toBe('Tire flip');
  });

  it('reports each missing field', () => {
    const { errors } = parseInput({ name: ' ', primaryMuscle: null, equipment: null });
    expect(Object.keys(errors)).toEqual(['name', 'primaryMuscle', 'equipment']);
  });

  it('rejects the name of another custom exercise in any case', () => {
    expect(parseInput({}, [createRecord('exercises', { name: 'TIRE-FLIP' })])).toEqual({
      fields: null,
      errors: { name: 'You already have an exercise with this name.' },
    });
  });

  it('measures a bodyweight exercise in reps by default', () => {
    expect(parseInput({ equipment: 'bodyweight' }).fields?.measure).toBe('reps');
  });

  it('keeps a chosen measure', () => {
    expect(parseInput({ equipment: 'bodyweight', measure: 'duration' }).fields?.measure).toBe('duration');
  });

  it('adds https to a link without a scheme', () => {
    expect(parseInput({ videoLink: ' videos.example/flip.mp4 ' }).fields?.demoUrl).toBe(
      'https://videos.example/flip.mp4',
    );
  });

  it.each(['my video', 'file:///flip.mp4', 'https://'])('rejects the link "%s"', (videoLink) => {
    expect(parseInput({ videoLink }).errors).toEqual({ videoLink: 'Enter a web address, or leave this empty.' });
  });
});
