import type { DemoImplement } from '../demos/demoReference';
import { type EquipmentType, getDefaultMeasure } from '../exerciseOptions';
import type { BuiltInExercise, ExerciseFamily, ExerciseVariant, ExerciseVariation } from './catalogTypes';

const EQUIPMENT_BY_IMPLEMENT: Record<DemoImplement, EquipmentType> = {
  none: 'bodyweight',
  barbell: 'barbell',
  ez_bar: 'barbell',
  trap_bar: 'barbell',
  landmine: 'barbell',
  smith_bar: 'smith',
  dumbbell: 'dumbbell',
  dumbbells: 'dumbbell',
  kettlebell: 'kettlebell',
  kettlebells: 'kettlebell',
  cable: 'cable',
  band: 'band',
  straps: 'suspension',
  machine: 'machine',
  dowel: 'other',
  plate: 'other',
  medicine_ball: 'other',
  sandbag: 'other',
};
const OTHER_SIDE_STEP = 'Finish the set, then repeat on the other side.';

function createExercise(family: ExerciseFamily, variant: ExerciseVariant, entry: ExerciseVariation): BuiltInExercise {
  const fields = { ...family, ...variant, ...entry };
  const { primaryMuscle, implement, singleArm, singleLeg, alternating, grip, stance, isHeld } = fields;
  const sideStep = family.isUnilateral || singleArm || singleLeg ? OTHER_SIDE_STEP : undefined;
  const steps = [variant.setup, entry.setupNote, ...family.steps, entry.executionNote, sideStep];

  return {
    id: entry.id,
    name: entry.name,
    aliases: entry.aliases ?? [],
    popularity: entry.popularity ?? 1,
    keywords: family.keywords,
    pattern: family.pattern,
    primaryMuscle,
    secondaryMuscles: [family.primaryMuscle, ...family.secondaryMuscles].filter((muscle) => muscle !== primaryMuscle),
    equipment: fields.equipment ?? EQUIPMENT_BY_IMPLEMENT[implement],
    measure: fields.measure ?? getDefaultMeasure(EQUIPMENT_BY_IMPLEMENT[implement]),
    steps: steps.filter((step) => step !== undefined),
    cues: family.cues,
    demo: { id: fields.demoId, implement, singleArm, singleLeg, alternating, grip, stance, isHeld },
    variationNote: entry.setupNote ?? entry.executionNote ?? null,
    demoUrl: null,
    custom: false,
  };
}

/** Returns one exercise for each variant and each variation that `family` lists. */
export function expandFamily(family: ExerciseFamily): BuiltInExercise[] {
  return family.variants.flatMap((variant) =>
    [variant, ...(variant.variations ?? [])].map((entry) => createExercise(family, variant, entry)),
  );
}
