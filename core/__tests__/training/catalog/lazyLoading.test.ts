import { searchExercises } from '@core/training/catalog/searchExercises';
import { matchExercise } from '@core/training/matchExercise';

import { loadExerciseFamilies } from '../../../data/exercises/loadExerciseFamilies';

jest.mock('../../../data/exercises/loadExerciseFamilies', () => ({ loadExerciseFamilies: jest.fn(() => []) }));

it('loads the catalog once, on first use and not on import', () => {
  expect(loadExerciseFamilies).toHaveBeenCalledTimes(0);

  searchExercises({ query: 'squat' });
  matchExercise('squat');

  expect(loadExerciseFamilies).toHaveBeenCalledTimes(1);
});
