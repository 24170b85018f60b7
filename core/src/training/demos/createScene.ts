import type { Exercise } from '../exerciseOptions';
import { createTimeline } from './createTimeline';
import type { DemoDefinition, Playback, ViewName } from './demoDefinition';
import type { DemoImplement, DemoReference } from './demoReference';
import type { MountPoint } from './equipment/attachments';
import { createEquipment } from './equipment/createEquipment';
import type { SceneryPart } from './equipment/scenery';
import { createCamera } from './geometry/solids';
import type { Rig } from './renderFrame';
import { sampleTimeline } from './timeline';

export type WorkingMuscles = Pick<Exercise, 'primaryMuscle' | 'secondaryMuscles'>;

export interface Scene {
  rig: Rig;
  scenery: SceneryPart[];
  durationMs: number;
  /** The index of the keyframe that a still image shows. */
  stillIndex: number;
}

/** The side view is turned slightly, so that the far limbs and the length of a bar are visible. */
const CAMERA_ANGLES: Record<ViewName, { yaw: number; pitch: number }> = {
  side: { yaw: 22, pitch: 7 },
  diagonal: { yaw: 52, pitch: 14 },
  front: { yaw: 90, pitch: 7 },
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

/** A weight in one hand is carried like one of a pair. */
const PAIRED_IMPLEMENTS: Partial<Record<DemoImplement, DemoImplement>> = {
  dumbbell: 'dumbbells',
  kettlebell: 'kettlebells',
};

function applyOverrides(definition: DemoDefinition, { implement, singleArm }: DemoReference): DemoDefinition {
  const overrideKey = singleArm ? (PAIRED_IMPLEMENTS[implement] ?? implement) : implement;
  return { ...definition, ...definition.overrides?.[overrideKey] };
}

export function createScene(baseDefinition: DemoDefinition, reference: DemoReference, muscles: WorkingMuscles): Scene {
  const definition = applyOverrides(baseDefinition, reference);
  const { view = 'side', mount = 'hands', mountOffset: offset, scenery = [], attachments = [] } = definition;
  const timeline = createTimeline(definition, reference);
  const lastPoseIndex = definition.poses.length - 1;

  const rightPoint: MountPoint = { mount, offset, side: 'right' };
  const isOneSided = definition.isOneSided || (mount === 'hands' ? reference.singleArm : reference.singleLeg);
  const equipment = createEquipment(reference.implement, definition, {
    points: isOneSided ? [rightPoint] : [rightPoint, { ...rightPoint, side: 'left' }],
    center: isOneSided ? rightPoint : { ...rightPoint, side: 'center' },
    firstSkeleton: sampleTimeline(timeline, 0),
    lastSkeleton: sampleTimeline(timeline, lastPoseIndex),
  });

  const { base, perTransition } = DEFAULT_DURATIONS_MS[timeline.playback];
  return {
    rig: {
      timeline,
      camera: createCamera(CAMERA_ANGLES[view].yaw, CAMERA_ANGLES[view].pitch),
      hasFarSide: view !== 'front',
      attachments: [...attachments.flat(), ...equipment.attachments],
      primaryMuscle: muscles.primaryMuscle,
      secondaryMuscles: [...muscles.secondaryMuscles],
    },
    scenery: [...scenery.flat(), ...(equipment.scenery ?? [])],
    durationMs: definition.durationMs ?? base + perTransition * (timeline.keyframes.length - 1),
    stillIndex: definition.stillIndex ?? Math.min(1, lastPoseIndex),
  };
}
