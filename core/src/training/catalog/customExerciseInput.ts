import { normalizeText } from '../../text/normalizeText';
import {
  type EquipmentType,
  type Exercise,
  type ExerciseMeasure,
  getDefaultMeasure,
  type Muscle,
} from '../exerciseOptions';

export interface CustomExerciseInput {
  name: string;
  primaryMuscle: Muscle | null;
  equipment: EquipmentType | null;
  /** Null until the member chooses one. */
  measure: ExerciseMeasure | null;
  videoLink: string;
}

export type CustomExerciseErrors = Partial<Record<keyof CustomExerciseInput, string>>;

interface CustomExerciseResult {
  /** Null if there is an error. */
  fields: Pick<Exercise, 'name' | 'primaryMuscle' | 'equipment' | 'measure' | 'demoUrl'> | null;
  errors: CustomExerciseErrors;
}

const LINK_PATTERN = /^(https?:\/\/)?[\w-]+(\.[\w-]+)+(:\d+)?([/?#]\S*)?$/i;

export function getInputMeasure({ measure, equipment }: CustomExerciseInput): ExerciseMeasure {
  return measure ?? getDefaultMeasure(equipment ?? 'other');
}

function parseVideoLink(link: string): string | null {
  const match = LINK_PATTERN.exec(link);
  if (!match) return null;
  return match[1] ? link : `https://${link}`;
}

/** Validates the form. `otherExercises` are the member's custom exercises, without the one that is being edited. */
export function parseCustomExercise(
  input: CustomExerciseInput,
  otherExercises: readonly Exercise[],
): CustomExerciseResult {
  const { primaryMuscle, equipment } = input;
  const name = input.name.trim().replace(/\s+/g, ' ');
  const videoLink = input.videoLink.trim();
  const demoUrl = parseVideoLink(videoLink);

  const errors: CustomExerciseErrors = {};
  if (!normalizeText(name)) errors.name = 'Give the exercise a name.';
  else if (otherExercises.some((other) => normalizeText(other.name) === normalizeText(name))) {
    errors.name = 'You already have an exercise with this name.';
  }
  if (!primaryMuscle) errors.primaryMuscle = 'Choose the muscle that it works most.';
  if (!equipment) errors.equipment = 'Choose the equipment that it uses.';
  if (videoLink && !demoUrl) errors.videoLink = 'Enter a web address, or leave this empty.';

  if (!primaryMuscle || !equipment || Object.keys(errors).length > 0) return { fields: null, errors };
  return { fields: { name, primaryMuscle, equipment, measure: getInputMeasure(input), demoUrl }, errors };
}
