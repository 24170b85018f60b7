import type { DemoDefinition } from '../demoDefinition';
import type { DemoImplement } from '../demoReference';
import type { Side, Skeleton } from '../figure/skeleton';
import {
  computeCrossProduct,
  computeDirection,
  computeDistance,
  createVector,
  interpolateVector,
  translatePoint,
  WORLD_BASIS,
} from '../geometry/vectors';
import type { Vector } from '../geometry/vectors';
import { locateMount } from './attachments';
import type { Attachment, MountPoint } from './attachments';
import {
  createBar,
  createBarbell,
  createDisc,
  createDumbbell,
  createKettlebell,
  createSphere,
  createTrapBar,
} from './freeWeights';
import { createBall, createPost, createTubing, createWeightStack } from './scenery';
import type { Point, SceneryPart } from './scenery';

interface Equipment {
  attachments: Attachment[];
  scenery?: SceneryPart[];
}

/** Where the figure holds the implement, and how that point moves. */
interface Hold {
  /** One point for each working side. */
  points: MountPoint[];
  /** Where a single implement is held: between the sides, or at the only one. */
  center: MountPoint;
  firstSkeleton: Skeleton;
  lastSkeleton: Skeleton;
}

const LOW_PULLEY = { x: 80, y: 12 };
const MIN_TOWER_HEIGHT = 120;
const CABLE_RADIUS = 1;
const BAND_RADIUS = 1.3;
/** A band that is anchored above this height needs a post. */
const FLOOR_ANCHOR_HEIGHT = 4;
const LEVER_LENGTH = 62;

function mirrorPoint(point: Point, side: Side | 'center'): Vector {
  const vector = createVector(point);
  return side === 'left' ? { ...vector, z: -vector.z } : vector;
}

function measureHoldWidth(skeleton: Skeleton, { mount }: MountPoint): number {
  return computeDistance(
    locateMount(skeleton, { mount, side: 'left' }),
    locateMount(skeleton, { mount, side: 'right' }),
  );
}

/** A line from `at` to `to`, with a handle or cuff at the figure's end. */
function createLine(at: MountPoint, to: MountPoint | Point, radius: number): Attachment[] {
  return [{ kind: 'link', at, to, radius }, ...createSphere(at, 5.8)];
}

function createCable(definition: DemoDefinition, hold: Hold): Equipment {
  const pulley = definition.cable ?? LOW_PULLEY;
  const getPulley = (at: MountPoint): Vector => mirrorPoint(pulley, definition.hasTwoPulleys ? at.side : 'center');
  const scenery = (definition.hasTwoPulleys ? hold.points : [hold.center]).map(getPulley).flatMap((point) => {
    const base = { ...point, x: definition.towerX ?? point.x };
    const towerHeight = Math.max(point.y, hold.firstSkeleton.trunk.head.y, MIN_TOWER_HEIGHT);
    return [
      ...createWeightStack({ ...base, y: towerHeight }),
      ...createTubing([base, point]),
      ...createBall(point, 5.5),
    ];
  });
  const width = measureHoldWidth(hold.firstSkeleton, hold.center);
  const hasConstantWidth = Math.abs(width - measureHoldWidth(hold.lastSkeleton, hold.center)) < 4;
  const hasBar =
    hold.center.side === 'center' && hold.center.mount === 'hands' && hasConstantWidth && !definition.hasTwoPulleys;
  const attachments: Attachment[] = hasBar
    ? [
        { kind: 'link', at: hold.center, to: pulley, radius: CABLE_RADIUS },
        ...createBar(hold.center, width / 2 + 12, 2),
      ]
    : hold.points.flatMap((at) => createLine(at, getPulley(at), CABLE_RADIUS));
  return { attachments, scenery };
}

function createBand(definition: DemoDefinition, hold: Hold): Equipment {
  const origin = definition.band ?? definition.cable ?? 'soles';
  const { mount } = hold.center;
  if (origin === 'between') {
    return { attachments: [{ kind: 'link', at: { mount, side: 'right' }, to: { mount, side: 'left' }, radius: 2 }] };
  }
  if (typeof origin === 'string') {
    return { attachments: hold.points.flatMap((at) => createLine(at, { mount: origin, side: at.side }, BAND_RADIUS)) };
  }
  const getOrigin = (at: MountPoint): Vector => mirrorPoint(origin, definition.hasTwoPulleys ? at.side : 'center');
  return {
    attachments: hold.points.flatMap((at) => createLine(at, getOrigin(at), BAND_RADIUS)),
    scenery: hold.points
      .map(getOrigin)
      .filter((point) => point.y > FLOOR_ANCHOR_HEIGHT)
      .flatMap((point) => {
        const base = { ...point, x: definition.towerX ?? point.x };
        return [...createPost({ ...base, y: point.y + 10 }), ...createTubing([base, point])];
      }),
  };
}

function createStraps(definition: DemoDefinition, hold: Hold): Equipment {
  const { x, y } = createVector(
    definition.straps ?? {
      x: locateMount(hold.firstSkeleton, hold.center).x,
      y: hold.center.mount === 'hands' ? 190 : 145,
    },
  );
  return {
    attachments: hold.points.flatMap((at) => createLine(at, mirrorPoint({ x, y, z: 14 }, at.side), 1.1)),
    scenery: createTubing([
      { x, y, z: -32 },
      { x, y, z: 32 },
    ]),
  };
}

/** The default pivot is equidistant from both ends of the handle's travel, above or behind it. */
function computeLeverPivot(hold: Hold): Vector {
  const start = { ...locateMount(hold.firstSkeleton, { ...hold.center, side: 'right' }), z: 0 };
  const end = { ...locateMount(hold.lastSkeleton, { ...hold.center, side: 'right' }), z: 0 };
  const normal = computeCrossProduct(computeDirection(start, end), WORLD_BASIS.right);
  return translatePoint(interpolateVector(start, end, 0.5), normal, normal.y > normal.x ? LEVER_LENGTH : -LEVER_LENGTH);
}

function createMachine(definition: DemoDefinition, hold: Hold): Equipment {
  if (definition.machine === 'scenery') return { attachments: [] };
  const pivot = { z: 26, ...(definition.machine ?? { ...computeLeverPivot(hold), z: 26 }) };
  const { x, y } = createVector(pivot);
  const { hip, head } = hold.firstSkeleton.trunk;
  const isPivotInFront = x > hip.x + 60;
  const stackX = definition.towerX ?? (isPivotInFront ? x : Math.min(x, hip.x - 42, head.x - 28));
  return {
    attachments: hold.points.flatMap((at) => createLine(at, mirrorPoint(pivot, at.side), 2)),
    scenery: [
      ...createWeightStack({ x: stackX, y: Math.max(y, 90) }),
      ...createTubing([
        { x: stackX, y },
        { x, y },
      ]),
      ...createTubing([mirrorPoint(pivot, 'left'), pivot]),
    ],
  };
}

function createSmithMachine(hold: Hold): Equipment {
  const start = locateMount(hold.firstSkeleton, hold.center);
  const end = locateMount(hold.lastSkeleton, hold.center);
  const x = (start.x + end.x) / 2;
  const y = Math.max(start.y, end.y, 150) + 30;
  const railTops = [
    { x, y, z: -48 },
    { x, y, z: 48 },
  ];
  return {
    attachments: createBarbell(hold.center, 72, 17),
    scenery: [...railTops.flatMap(createPost), ...createTubing(railTops)],
  };
}

function createLandmine(definition: DemoDefinition, hold: Hold): Equipment {
  const pivot = { y: 4, ...(definition.landmine ?? { x: locateMount(hold.firstSkeleton, hold.center).x + 140 }) };
  return {
    attachments: [{ kind: 'link', at: hold.center, to: pivot, radius: 1.8, plateRadius: 15 }],
    scenery: createBall(pivot, 5),
  };
}

export function createEquipment(implement: DemoImplement, definition: DemoDefinition, hold: Hold): Equipment {
  const { center, points } = hold;
  const isSwung = definition.handle === 'limb';
  const dumbbellAxis = isSwung ? 'oblique' : (definition.handle ?? 'oblique');
  switch (implement) {
    case 'none':
      return { attachments: [] };
    case 'barbell':
      return { attachments: createBarbell(center, 78, definition.hasSmallPlates ? 13 : 21) };
    case 'ez_bar':
      return { attachments: createBarbell(center, 56, 13) };
    case 'trap_bar':
      return { attachments: createTrapBar(center) };
    case 'dowel':
      return { attachments: createBar(center, 68) };
    case 'sandbag':
      return { attachments: createBar(center, 25, 11) };
    case 'dumbbell': {
      const sharedAxis = isSwung || definition.handle === 'across' ? definition.handle : undefined;
      return {
        attachments: createDumbbell(center, center.side === 'center' ? (sharedAxis ?? 'vertical') : dumbbellAxis),
      };
    }
    case 'dumbbells':
      return { attachments: points.flatMap((at) => createDumbbell(at, dumbbellAxis)) };
    case 'kettlebell':
      return { attachments: createKettlebell(center, isSwung) };
    case 'kettlebells':
      return { attachments: points.flatMap((at) => createKettlebell(at, isSwung)) };
    case 'plate':
      return { attachments: createDisc(center, center.side === 'center' ? 'chest' : 'oblique', 17) };
    case 'medicine_ball':
      return { attachments: createSphere(center, 13) };
    case 'smith_bar':
      return createSmithMachine(hold);
    case 'landmine':
      return createLandmine(definition, hold);
    case 'cable':
      return createCable(definition, hold);
    case 'band':
      return createBand(definition, hold);
    case 'straps':
      return createStraps(definition, hold);
    case 'machine':
      return createMachine(definition, hold);
  }
}
