import type { Muscle } from '../exerciseOptions';
import { createAttachmentSolids } from './equipment/attachments';
import type { Attachment } from './equipment/attachments';
import { createArmSolids, createLegSolids, createTrunkSolids } from './figure/bodySolids';
import { createMuscleSolid, MUSCLE_PATCHES } from './figure/muscleSolids';
import type { BodyRegion } from './figure/muscleSolids';
import type { Side } from './figure/skeleton';
import { traceSolid } from './geometry/solids';
import type { Solid } from './geometry/solids';
import type { Basis } from './geometry/vectors';
import { computeKeyframePosition, sampleTimeline } from './timeline';
import type { Timeline } from './timeline';

/** One SVG path each, in painting order. */
export const LAYER_NAMES = [
  'floor',
  'frame',
  'pad',
  'farEquipment',
  'farLimbs',
  'farMuscle',
  'body',
  'bodySecondaryMuscle',
  'bodyPrimaryMuscle',
  'equipment',
  'arms',
  'armSecondaryMuscle',
  'armPrimaryMuscle',
  'nearEquipment',
  'translucentEquipment',
] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

/** SVG path data for each layer that is not empty. */
export type LayerPaths = Partial<Record<LayerName, string>>;

export interface LayeredSolid {
  layer: LayerName;
  solid: Solid;
}

/** All that moves in a scene, as plain data that can be copied to the UI thread. */
export interface Rig {
  timeline: Timeline;
  camera: Basis;
  /** Whether the left limbs are behind the trunk. */
  hasFarSide: boolean;
  attachments: Attachment[];
  primaryMuscle: Muscle;
  secondaryMuscles: Muscle[];
}

interface RegionLayers {
  base: LayerName;
  primary: LayerName;
  secondary: LayerName | null;
}

const SIDES: Side[] = ['left', 'right'];

function getRegionLayers(rig: Rig, region: BodyRegion, side: Side): RegionLayers {
  'worklet';
  if (region !== 'trunk' && side === 'left' && rig.hasFarSide) {
    return { base: 'farLimbs', primary: 'farMuscle', secondary: null };
  }
  return region === 'arms'
    ? { base: 'arms', primary: 'armPrimaryMuscle', secondary: 'armSecondaryMuscle' }
    : { base: 'body', primary: 'bodyPrimaryMuscle', secondary: 'bodySecondaryMuscle' };
}

function getAttachmentLayer(rig: Rig, attachment: Attachment): LayerName {
  'worklet';
  if (!rig.hasFarSide) return 'equipment';
  if (attachment.overlay) return attachment.overlay === 'opaque' ? 'nearEquipment' : 'translucentEquipment';
  const isFarHalf = 'axis' in attachment && attachment.axis === 'across' && attachment.end <= 0;
  const isFar = isFarHalf || attachment.at.side === 'left' || (attachment.at.offset?.z ?? 0) < 0;
  return isFar ? 'farEquipment' : 'equipment';
}

/** `position` is a fractional keyframe index; `progress` through the cycle drives the ropes. */
export function createRigSolids(rig: Rig, position: number, progress: number): LayeredSolid[] {
  'worklet';
  const skeleton = sampleTimeline(rig.timeline, position);
  const layeredSolids: LayeredSolid[] = [];
  const addSolids = (layer: LayerName | null, solids: Solid[]): void => {
    if (layer) solids.forEach((solid) => layeredSolids.push({ layer, solid }));
  };
  const addMuscle = (muscle: Muscle, role: 'primary' | 'secondary', side: Side): void =>
    addSolids(getRegionLayers(rig, MUSCLE_PATCHES[muscle].region, side)[role], [
      createMuscleSolid(skeleton, muscle, side),
    ]);

  addSolids('body', createTrunkSolids(skeleton));
  for (const side of SIDES) {
    addSolids(getRegionLayers(rig, 'legs', side).base, createLegSolids(skeleton.legs[side]));
    addSolids(getRegionLayers(rig, 'arms', side).base, createArmSolids(skeleton.arms[side]));
    addMuscle(rig.primaryMuscle, 'primary', side);
    for (const muscle of rig.secondaryMuscles) addMuscle(muscle, 'secondary', side);
  }
  for (const attachment of rig.attachments) {
    addSolids(getAttachmentLayer(rig, attachment), createAttachmentSolids(attachment, skeleton, progress));
  }
  return layeredSolids;
}

export function traceLayers(layeredSolids: LayeredSolid[], camera: Basis): LayerPaths {
  'worklet';
  const paths: LayerPaths = {};
  for (const { layer, solid } of layeredSolids) paths[layer] = (paths[layer] ?? '') + traceSolid(solid, camera);
  return paths;
}

/** Returns the moving layers at `progress` through the cycle, from 0 to 1. */
export function renderFrame(rig: Rig, progress: number): LayerPaths {
  'worklet';
  return traceLayers(createRigSolids(rig, computeKeyframePosition(rig.timeline, progress), progress), rig.camera);
}
