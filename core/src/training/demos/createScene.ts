import type { Exercise } from '../exerciseOptions';
import { createTimeline } from './createTimeline';
import type { DemoDefinition, Playback, ViewName } from './demoDefinition';
import type { DemoImplement, DemoReference } from './demoReference';
import { locateMount } from './equipment/attachments';
import type { Attachment, MountPoint } from './equipment/attachments';
import { createEquipment } from './equipment/createEquipment';
import type { SceneryPart } from './equipment/scenery';
import type { Skeleton } from './figure/skeleton';
import { createCamera } from './geometry/solids';
import { computeDotProduct, subtractVectors } from './geometry/vectors';
import type { Rig } from './renderFrame';
import { sampleTimeline } from './timeline';

type WorkingMuscles = Pick<Exercise, 'primaryMuscle' | 'secondaryMuscles'>;

export interface Scene {
  rig: Rig;
  scenery: SceneryPart[];
  durationMs: number;
  /** The index of the keyframe that a still image shows. */
  stillIndex: number;
}

/** The side and front views are turned slightly, so that limbs and bars that point at the viewer are visible. */
const CAMERA_ANGLES: Record<ViewName, { yaw: number; pitch: number }> = {
  side: { yaw: 27, pitch: 5 },
  diagonal: { yaw: 52, pitch: 11 },
  front: { yaw: 78, pitch: 8 },
  rear: { yaw: -52, pitch: 12 },
  above: { yaw: 32, pitch: 36 },
};

const DEFAULT_DURATIONS_MS: Record<Playback, { base: number; perTransition: number }> = {
  reverse: { base: 2200, perTransition: 700 },
  hold: { base: 5000, perTransition: 500 },
  restart: { base: 1400, perTransition: 500 },
  loop: { base: 0, perTransition: 950 },
  cycle: { base: 1100, perTransition: 0 },
};

const BACK_SURFACE_OFFSET = -5;

/** A weight in one hand is carried like one of a pair. */
const PAIRED_IMPLEMENTS: Partial<Record<DemoImplement, DemoImplement>> = {
  dumbbell: 'dumbbells',
  kettlebell: 'kettlebells',
};

function applyOverrides(definition: DemoDefinition, reference: DemoReference): DemoDefinition {
  const { implement, singleArm, singleLeg, alternating } = reference;
  const { overrides = {} } = definition;
  return {
    ...definition,
    ...overrides[singleArm ? (PAIRED_IMPLEMENTS[implement] ?? implement) : implement],
    ...(singleArm && overrides.singleArm),
    ...(singleLeg && overrides.singleLeg),
    ...(alternating && overrides.alternating),
  };
}

/** Draws `part` behind the figure if both hands hold it behind the back, as in a back squat. */
function moveBehindTrunk(part: Attachment, skeleton: Skeleton): Attachment {
  if (part.depth || part.at.mount !== 'hands' || part.at.side !== 'center') return part;
  const { shoulder, chestBasis } = skeleton.trunk;
  const forwardOffset = computeDotProduct(
    subtractVectors(locateMount(skeleton, part.at), shoulder),
    chestBasis.forward,
  );
  return forwardOffset < BACK_SURFACE_OFFSET ? { ...part, depth: 'far' } : part;
}

export function createScene(baseDefinition: DemoDefinition, reference: DemoReference, muscles: WorkingMuscles): Scene {
  const definition = applyOverrides(baseDefinition, reference);
  const { view = 'side', mount = 'hands', mountOffset: offset, scenery = [], attachments = [] } = definition;
  const timeline = createTimeline(definition, reference);
  const firstSkeleton = sampleTimeline(timeline, 0);
  const lastPoseIndex = definition.poses.length - 1;

  const rightPoint: MountPoint = { mount, offset, side: 'right' };
  const isOneSided = definition.isOneSided || (mount === 'hands' ? reference.singleArm : reference.singleLeg);
  const equipment = createEquipment(reference.implement, definition, {
    points: isOneSided ? [rightPoint] : [rightPoint, { ...rightPoint, side: 'left' }],
    center: isOneSided ? rightPoint : { ...rightPoint, side: 'center' },
    firstSkeleton,
    lastSkeleton: sampleTimeline(timeline, lastPoseIndex),
  });

  const { base, perTransition } = DEFAULT_DURATIONS_MS[timeline.playback];
  const defaultDurationMs = base + perTransition * (timeline.keyframes.length - 1);
  return {
    rig: {
      timeline,
      camera: createCamera(CAMERA_ANGLES[view].yaw, CAMERA_ANGLES[view].pitch),
      view,
      isLeftResting: { arms: reference.singleArm, legs: reference.singleLeg },
      attachments: [
        ...attachments.flat(),
        ...equipment.attachments.map((part) => moveBehindTrunk(part, firstSkeleton)),
      ],
      primaryMuscle: muscles.primaryMuscle,
      secondaryMuscles: [...muscles.secondaryMuscles],
    },
    scenery: [...scenery.flat(), ...(equipment.scenery ?? [])],
    durationMs: reference.isHeld ? defaultDurationMs : (definition.durationMs ?? defaultDurationMs),
    stillIndex: reference.isHeld ? lastPoseIndex : (definition.stillIndex ?? Math.min(1, lastPoseIndex)),
  };
}
