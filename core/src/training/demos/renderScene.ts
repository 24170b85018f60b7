import type { Scene } from './createScene';
import { computeBounds, listBoundingSpheres } from './geometry/solids';
import type { Solid } from './geometry/solids';
import { createRigSolids, traceLayers } from './renderFrame';
import type { LayeredSolid, LayerPaths } from './renderFrame';

export interface Drawing {
  /** A square in SVG user space. */
  viewBox: { left: number; top: number; size: number };
  paths: LayerPaths;
}

const MIN_VIEW_SIZE = 150;
const VIEW_MARGIN_RATIO = 1.12;
const FLOOR_MARGIN = 12;
/** A solid whose underside is below this height counts as standing on the floor. */
const FLOOR_CONTACT_HEIGHT = 12;
const SAMPLES_PER_TRANSITION = 4;
/** Puts a rope in front of the figure, where a still image shows its whole curve. */
const STILL_PROGRESS = 0.36;

/** A mat under every point of contact with the floor. */
function createFloor(solids: Solid[]): Solid {
  const contacts = solids
    .flatMap(listBoundingSpheres)
    .filter(({ center, radius }) => center.y - radius < FLOOR_CONTACT_HEIGHT);
  const xValues = contacts.map(({ center }) => center.x);
  const zValues = contacts.map(({ center }) => center.z);
  const back = Math.min(-24, ...xValues) - FLOOR_MARGIN;
  const front = Math.max(24, ...xValues) + FLOOR_MARGIN;
  const left = Math.min(-22, ...zValues) - FLOOR_MARGIN;
  const right = Math.max(22, ...zValues) + FLOOR_MARGIN;
  return {
    corners: [
      { x: back, y: 0, z: left },
      { x: front, y: 0, z: left },
      { x: front, y: 0, z: right },
      { x: back, y: 0, z: right },
    ],
  };
}

/** Draws the floor and the scenery, in a view box that also contains `rigSolids`. */
function renderBackground(scene: Scene, rigSolids: LayeredSolid[]): Drawing {
  const solids = [...scene.scenery, ...rigSolids].map(({ solid }) => solid);
  const floor = createFloor(solids);
  const { left, right, top } = computeBounds(solids, scene.rig.camera);
  const { bottom } = computeBounds([floor, ...solids], scene.rig.camera);
  const size = Math.max(MIN_VIEW_SIZE, right - left, bottom - top) * VIEW_MARGIN_RATIO;
  return {
    viewBox: { left: (left + right - size) / 2, top: (top + bottom - size) / 2, size },
    paths: traceLayers([{ layer: 'floor', solid: floor }, ...scene.scenery], scene.rig.camera),
  };
}

/** Returns the static layers, in a view box that contains the whole movement. */
export function renderAnimationBackground(scene: Scene): Drawing {
  const intervalCount = (scene.rig.timeline.keyframes.length - 1) * SAMPLES_PER_TRANSITION;
  const samples = Array.from({ length: intervalCount + 1 }, (_, index) =>
    createRigSolids(scene.rig, index / SAMPLES_PER_TRANSITION, index / Math.max(1, intervalCount)),
  );
  return renderBackground(scene, samples.flat());
}

/** Returns the moving layers of the keyframe at `index`. */
export function renderKeyframe({ rig }: Scene, index: number): LayerPaths {
  return traceLayers(createRigSolids(rig, index, STILL_PROGRESS), rig.camera);
}

/** Returns every layer of one keyframe, in a view box that fits that keyframe. */
export function renderStill(scene: Scene): Drawing {
  const rigSolids = createRigSolids(scene.rig, scene.stillIndex, STILL_PROGRESS);
  const { viewBox, paths } = renderBackground(scene, rigSolids);
  return { viewBox, paths: { ...paths, ...traceLayers(rigSolids, scene.rig.camera) } };
}

export function formatViewBox({ left, top, size }: Drawing['viewBox']): string {
  return [left, top, size, size].map((value) => value.toFixed(1)).join(' ');
}
