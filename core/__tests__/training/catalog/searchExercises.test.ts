import { findAlternatives } from '@core/training/catalog/findAlternatives';
import { type ExerciseSearch, searchExercises } from '@core/training/catalog/searchExercises';
import type { Exercise } from '@core/training/exerciseOptions';

import { getExercise } from '../../support/trainingRecords';

const tireFlip: Exercise = {
  id: 'custom-1',
  name: 'Tractor tire flip',
  primaryMuscle: 'glutes',
  secondaryMuscles: [],
  equipment: 'other',
  measure: 'reps',
  demoUrl: null,
  custom: true,
};

function searchIds(search: ExerciseSearch, customExercises: Exercise[] = []) {
  return searchExercises(search, customExercises).map(({ id }) => id);
}

describe('searchExercises', () => {
  it('lists the best-known lifts first without a query', () => {
    expect(searchIds({ query: '' }).slice(0, 3)).toEqual(['back-squat', 'deadlift', 'bench-press']);
  });

  it('lists custom exercises before the catalog', () => {
    expect(searchIds({ query: ' ' }, [tireFlip]).slice(0, 2)).toEqual(['custom-1', 'back-squat']);
  });

  it.each([
    ['an incomplete word', 'benc', 'bench-press'],
    ['an alias', 'pec deck', 'machine-chest-fly'],
    ['an abbreviation', 'db rdl', 'dumbbell-romanian-deadlift'],
    ['a transposition', 'sqaut', 'back-squat'],
    ['a typo in an incomplete word', 'romain', 'romanian-deadlift'],
    ['a split compound', 'dead lift', 'deadlift'],
    ['an incomplete split compound', 'lat pull d', 'lat-pulldown'],
    ['an exact name that is less popular', 'split squat', 'split-squat'],
  ])('ranks the intended exercise first for %s', (_, query, expectedId) => {
    expect(searchIds({ query })[0]).toBe(expectedId);
  });

  it('finds exercises by muscle name', () => {
    expect(searchIds({ query: 'hamstrings' }).slice(0, 5)).toContain('romanian-deadlift');
  });

  it('finds a custom exercise despite a typo', () => {
    expect(searchIds({ query: 'tracter' }, [tireFlip])).toEqual(['custom-1']);
  });

  it('applies the query and both filters together', () => {
    expect(searchIds({ query: 'hip', muscle: 'adductors', equipment: 'cable' })).toEqual(['cable-hip-adduction']);
  });

  it('returns nothing when one word matches no exercise', () => {
    expect(searchIds({ query: 'bench xylophone' })).toEqual([]);
  });
});

describe('findAlternatives', () => {
  it('offers common exercises with the same movement and other equipment', () => {
    const alternatives = findAlternatives(getExercise('back-squat'), 2);
    expect(alternatives.map(({ id }) => id)).toEqual(['goblet-squat', 'leg-press']);
  });

  it('leaves out the exercise itself', () => {
    const benchPress = getExercise('bench-press');
    expect(findAlternatives(benchPress, 500)).not.toContain(benchPress);
  });

  it('offers exercises for the same muscle in place of a custom exercise', () => {
    expect(findAlternatives(tireFlip, 2).map(({ id }) => id)).toEqual(['deadlift', 'barbell-hip-thrust']);
  });
});
