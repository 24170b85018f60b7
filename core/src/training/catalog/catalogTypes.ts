import type { DemoImplement, DemoReference } from '../demos/demoReference';
import type { EquipmentType, Exercise, ExerciseMeasure, MovementPattern, Muscle } from '../exerciseOptions';

export interface BuiltInExercise extends Exercise {
  aliases: string[];
  /** Canonical tokens that are true of the exercise and that a name may include or omit, such as "standing". */
  keywords: string[];
  pattern: MovementPattern;
  /** From 1 (specialist) to 6 (the best-known lifts). */
  popularity: number;
  steps: string[];
  cues: string[];
  demo: DemoReference;
  /** How a variation differs from the movement that its demo shows. */
  variationNote: string | null;
}

/** One exercise in a data file. An omitted field is inherited from the enclosing variant or family. */
interface ExerciseEntry extends Omit<DemoReference, 'id' | 'implement'> {
  /** Stored in members' logs and plans, so it never changes. */
  id: string;
  name: string;
  /** Not inherited. */
  aliases?: string[];
  /** Not inherited; defaults to 1. */
  popularity?: number;
  primaryMuscle?: Muscle;
  equipment?: EquipmentType;
  measure?: ExerciseMeasure;
  demoId?: string;
}

/** A change of grip, stance, tempo or loading to a variant. */
export interface ExerciseVariation extends ExerciseEntry {
  /** Follows the variant's `setup`. A variation has either this or `executionNote`. */
  setupNote?: string;
  /** Follows the family's `steps`. */
  executionNote?: string;
}

/** A family's movement with one implement. */
export interface ExerciseVariant extends ExerciseEntry {
  implement: DemoImplement;
  /** The first step. */
  setup: string;
  variations?: ExerciseVariation[];
}

/** One movement, with the steps and cues that hold for all of its variants. */
export interface ExerciseFamily {
  demoId: string;
  pattern: MovementPattern;
  primaryMuscle: Muscle;
  secondaryMuscles: Muscle[];
  keywords: string[];
  measure?: ExerciseMeasure;
  /** Whether a set works one side of the body. */
  isUnilateral?: boolean;
  steps: string[];
  cues: string[];
  variants: ExerciseVariant[];
}
