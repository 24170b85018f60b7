import type { ExtractedIntake, intakeTasks } from '../../src/coach/intake/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

const EMPTY_EXTRACTION: ExtractedIntake = {
  labelText: null,
  name: null,
  kind: null,
  strength: null,
  quantityPerDose: null,
  frequency: null,
  packageSize: null,
  isProteinProduct: false,
};

/** The front of a bottle, which has no directions. */
const SAMPLE_LABEL: ExtractedIntake = {
  ...EMPTY_EXTRACTION,
  labelText: 'Vitamin D3 (sample)\n1000 IU\n90 softgels',
  name: 'Vitamin D3 (sample)',
  kind: 'vitamin',
  strength: '1000 IU',
  packageSize: '90 softgels',
};

/** Every photo gives the sample label. Text reaches the model only when the parser finds no name, and is quoted whole. */
export const fakeIntakeTasks: TaskMethods<typeof intakeTasks> = {
  extractIntake: async ({ text, images }) =>
    images.length > 0 ? SAMPLE_LABEL : { ...EMPTY_EXTRACTION, strength: text, frequency: text },
};
