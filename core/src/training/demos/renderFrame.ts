import type { Muscle } from '../exerciseOptions';
import type { ViewName } from './demoDefinition';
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
  'accent',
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
  'translucentEquipment',
  'nearEquipment',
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
  view: ViewName;
  /** The regions whose left limb does no work, and so has no colored muscles. */
  isLeftResting: Partial<Record<BodyRegion, boolean>>;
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
const DEPTH_LAYERS = { far: 'farEquipment', near: 'nearEquipment', translucent: 'translucentEquipment' } as const;

function getRegionLayers(rig: Rig, region: BodyRegion, side: Side): RegionLayers {
  'worklet';
  if (region !== 'trunk' && side === 'left' && rig.view !== 'front') {
    return { base: 'farLimbs', primary: 'farMuscle', secondary: null };
  }
  return region === 'arms'
    ? { base: 'arms', primary: 'armPrimaryMuscle', secondary: 'armSecondaryMuscle' }
    : { base: 'body', primary: 'bodyPrimaryMuscle', secondary: 'bodySecondaryMuscle' };
}

function getAttachmentLayer(rig: Rig, attachment: Attachment): LayerName {
  'worklet';
  const { at, depth } = attachment;
  if (depth) return DEPTH_LAYERS[depth];
  if (rig.view === 'front') return 'equipment';
  return at.side === 'left' || (at.side === 'center' && rig.view === 'rear') ? 'farEquipment' : 'equipment';
}

/** `position` is a fractional keyframe index; `progress` through the cycle drives the ropes. */
export function createRigSolids(rig: Rig, position: number, progress: number): LayeredSolid[] {
  'worklet';
  const skeleton = sampleTimeline(rig.timeline, position);
  const layeredSolids: LayeredSolid[] = [];
  const addSolids = (layer: LayerName | null, solids: Solid[]): void => {
    if (layer) solids.forEach((solid) => layeredSolids.push({ layer, solid }));
  };
  const addMuscle = (muscle: Muscle, role: 'primary' | 'secondary', side: Side): void => {
    const { region } = MUSCLE_PATCHES[muscle];
    if (side === 'left' && rig.isLeftResting[region]) return;
    addSolids(getRegionLayers(rig, region, side)[role], [createMuscleSolid(skeleton, muscle, side, rig.camera.right)]);
  };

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
