import type { ReactElement } from 'react';

import { ExerciseBrowser } from './ExerciseBrowser';
import { openExercise } from './openExercise';

export function LibrarySegment(): ReactElement {
  return <ExerciseBrowser onSelect={openExercise} />;
}
