import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createRoller, createSlab, createTubing } from '../../src/training/demos/equipment/scenery';
import type { SceneryPart } from '../../src/training/demos/equipment/scenery';
import type { Pose, WorldTarget } from '../../src/training/demos/figure/pose';
import { ARMS_DOWN, BACK_RACK, FRONT_RACK, GOBLET, OVERHEAD } from './parts/armPoses';
import { mirrorPose } from './parts/basePoses';
import { createBox } from './parts/stations';

type FootPosition = Omit<WorldTarget, 'out'>;

/** One instant of a step. The next step repeats the same instants with the sides swapped. */
interface GaitPhase {
  hipY: number;
  stanceFoot: FootPosition;
  swingFoot: FootPosition;
}

interface Gait {
  phases: GaitPhase[];
  lean: number;
  armSwing: number;
  /** The phase at which the stance side's arm is farthest back. */
  armPeakIndex: number;
  elbowBend: number;
  durationMs: number;
  stillIndex: number;
}

/** The surface's height at x = 0, and its rise per centimeter. */
interface Ground {
  height: number;
  slope: number;
}

const FLOOR: Ground = { height: 0, slope: 0 };
const TREADMILL_DECK: Ground = { height: 12, slope: 0 };
const HILL: Ground = { height: 20, slope: 0.18 };

const WALK: Gait = {
  phases: [
    { hipY: 88, stanceFoot: { x: 27, heel: -16 }, swingFoot: { x: -30, heel: 22 } },
    { hipY: 91, stanceFoot: { x: 13 }, swingFoot: { x: -36, y: 3, heel: 48 } },
    { hipY: 92.5, stanceFoot: { x: -1 }, swingFoot: { x: -14, y: 6, heel: 24 } },
    { hipY: 91, stanceFoot: { x: -16, heel: 4 }, swingFoot: { x: 14, y: 5 } },
  ],
  lean: 3,
  armSwing: 22,
  armPeakIndex: 0,
  elbowBend: 18,
  durationMs: 1250,
  stillIndex: 0,
};

const RUN: Gait = {
  phases: [
    { hipY: 89, stanceFoot: { x: 20 }, swingFoot: { x: -62, y: 28, heel: 95 } },
    { hipY: 86, stanceFoot: { x: -6 }, swingFoot: { x: -36, y: 32, heel: 80 } },
    { hipY: 91, stanceFoot: { x: -34, heel: 36 }, swingFoot: { x: 8, y: 26, heel: 25 } },
    { hipY: 95, stanceFoot: { x: -60, y: 12, heel: 72 }, swingFoot: { x: 30, y: 14 } },
  ],
  lean: 8,
  armSwing: 36,
  armPeakIndex: -1.5,
  elbowBend: 88,
  durationMs: 800,
  stillIndex: 2,
};

const SPRINT: Gait = {
  phases: [
    { hipY: 92, stanceFoot: { x: 14, heel: 14 }, swingFoot: { x: -54, y: 52, heel: 125 } },
    { hipY: 89, stanceFoot: { x: -16, heel: 18 }, swingFoot: { x: -14, y: 48, heel: 70 } },
    { hipY: 91, stanceFoot: { x: -48, heel: 52 }, swingFoot: { x: 26, y: 42, heel: 15 } },
    { hipY: 97, stanceFoot: { x: -74, y: 26, heel: 95 }, swingFoot: { x: 38, y: 20, heel: 5 } },
  ],
  lean: 15,
  armSwing: 62,
  armPeakIndex: -1.5,
  elbowBend: 85,
  durationMs: 620,
  stillIndex: 2,
};

function createGaitDemo(gait: Gait, ground = FLOOR): DemoDefinition {
  const { phases, lean, armSwing, armPeakIndex, elbowBend, durationMs, stillIndex } = gait;
  const placeFoot = ({ x, y = 0, heel = 0 }: FootPosition): WorldTarget => ({
    x,
    y: y + ground.height + ground.slope * x,
    heel: heel - (Math.atan(ground.slope) * 180) / Math.PI,
    out: 8,
  });
  const step = phases.map(({ hipY, stanceFoot, swingFoot }, index): Pose => {
    const swing = armSwing * Math.cos((Math.PI * (index - armPeakIndex)) / phases.length);
    const neutralRaise = -elbowBend / 8;
    return {
      x: 0,
      y: hipY + ground.height,
      lean,
      arms: { raise: neutralRaise - swing, spread: 8, bend: elbowBend },
      leftArm: { raise: neutralRaise + swing, spread: 8, bend: elbowBend },
      legs: placeFoot(stanceFoot),
      leftLeg: placeFoot(swingFoot),
    };
  });
  return {
    playback: 'cycle',
    poses: [...step, ...step.map(mirrorPose)],
    durationMs,
    stillIndex,
  };
}

function createRamp({ height, slope }: Ground): SceneryPart[] {
  return createSlab({ x: -72, y: height - 72 * slope }, { x: 68, y: height + 68 * slope }, 54, 7);
}

/** The rails and console of a machine whose deck is at `deckHeight`. */
function createHandrails(deckHeight: number): SceneryPart[][] {
  const rails = [-27, 27].map((z) =>
    createTubing([
      { x: 68, y: 3, z },
      { x: 58, y: deckHeight + 108, z },
      { x: 28, y: deckHeight + 100, z },
    ]),
  );
  return [...rails, createSlab({ x: 52, y: deckHeight + 108 }, { x: 68, y: deckHeight + 128 }, 54, 5)];
}

function createTreadmill(ground: Ground): SceneryPart[][] {
  return [createRamp(ground), ...createHandrails(ground.height)];
}

function createSled(x: number): SceneryPart[][] {
  const uprights = [-22, 22].map((z) =>
    createTubing([
      { x, y: 108, z },
      { x, y: 3, z },
      { x: x + 52, y: 3, z },
      { x: x + 60, y: 10, z },
    ]),
  );
  return [...uprights, createRoller({ x: x + 28, y: 24 }, 19, 16)];
}

function createDrillDemos(): DemoDefinitions {
  const createDrill = (swingFoot: FootPosition, hopHeight: number, durationMs: number): DemoDefinition => {
    const halfway = { x: swingFoot.x * 0.8, y: (swingFoot.y ?? 0) / 2, heel: (swingFoot.heel ?? 0) / 2 + 10 };
    const onBallOfFoot = { x: 0, heel: 18 };
    const phases = [
      { hipY: 93, stanceFoot: onBallOfFoot, swingFoot: onBallOfFoot },
      { hipY: 95, stanceFoot: onBallOfFoot, swingFoot: halfway },
      { hipY: 97 + hopHeight, stanceFoot: { x: 0, y: hopHeight, heel: 28 }, swingFoot },
      { hipY: 95, stanceFoot: onBallOfFoot, swingFoot: halfway },
    ];
    return createGaitDemo({ ...RUN, phases, lean: 2, armPeakIndex: -2, durationMs });
  };
  return {
    'high-knees': createDrill({ x: 28, y: 48, heel: 25 }, 0, 850),
    'butt-kicks': createDrill({ x: -42, y: 62, heel: 150 }, 0, 850),
    skip: createDrill({ x: 28, y: 58, heel: 15 }, 12, 1400),
  };
}

export function createLocomotionDemos(): DemoDefinitions {
  const walk = createGaitDemo(WALK);
  const uphillWalk = createGaitDemo({ ...WALK, lean: 9 }, HILL);
  const shiftFeet = (distance: number, hipDrop: number, heel: number): GaitPhase[] =>
    WALK.phases.map(({ hipY, stanceFoot, swingFoot }) => ({
      hipY: hipY - hipDrop,
      stanceFoot: { x: stanceFoot.x * 0.8 + distance, heel },
      swingFoot: { ...swingFoot, x: swingFoot.x * 0.8 + distance, heel },
    }));
  const backwardWalk = createGaitDemo({ ...WALK, phases: shiftFeet(28, 18, 0), lean: -16 });
  const steps = [20, 40, 60].map((height, index) => createBox({ from: -20 + 32 * index, to: 12 + 32 * index, height }));
  const stairPhases: GaitPhase[] = [
    { hipY: 112, stanceFoot: { x: 22, y: 40 }, swingFoot: { x: -8, y: 20, heel: 20 } },
    { hipY: 116, stanceFoot: { x: 7, y: 30 }, swingFoot: { x: -4, y: 42, heel: 20 } },
  ];
  return {
    ...createDrillDemos(),
    walk,
    'treadmill-walk': {
      ...createGaitDemo(WALK, TREADMILL_DECK),
      scenery: createTreadmill(TREADMILL_DECK),
      machine: 'scenery',
    },
    'incline-walk': { ...uphillWalk, scenery: [createRamp(HILL)] },
    'treadmill-incline-walk': { ...uphillWalk, scenery: createTreadmill(HILL), machine: 'scenery' },
    ruck: {
      ...walk,
      attachments: [
        [
          {
            kind: 'capsule',
            at: { mount: 'back', side: 'center', offset: { x: -6 } },
            depth: 'far',
            axis: 'vertical',
            start: -12,
            end: 8,
            radius: 13,
          },
        ],
      ],
    },
    run: createGaitDemo(RUN),
    'treadmill-run': {
      ...createGaitDemo(RUN, TREADMILL_DECK),
      scenery: createTreadmill(TREADMILL_DECK),
      machine: 'scenery',
    },
    sprint: createGaitDemo(SPRINT),
    'hill-sprint': { ...createGaitDemo({ ...SPRINT, lean: 22 }, HILL), scenery: [createRamp(HILL)] },
    'stair-climb': {
      ...createGaitDemo({ ...WALK, phases: stairPhases, lean: 10, durationMs: 1500 }),
      scenery: steps,
      overrides: { machine: { scenery: [...steps, ...createHandrails(36)] } },
      machine: 'scenery',
    },
    'farmers-carry': { ...walk, arms: { ...ARMS_DOWN, raise: 3, spread: 11 }, handle: 'neutral' },
    'front-carry': {
      ...walk,
      arms: GOBLET,
      handle: 'neutral',
      overrides: { barbell: { arms: FRONT_RACK }, dumbbells: { arms: FRONT_RACK }, kettlebells: { arms: FRONT_RACK } },
    },
    'overhead-carry': { ...walk, arms: OVERHEAD },
    'yoke-carry': { ...walk, arms: BACK_RACK },
    'sled-push': {
      ...createGaitDemo({ ...WALK, phases: shiftFeet(-34, 14, 42), lean: 58 }),
      arms: { x: 100, y: 96, out: 22 },
      scenery: createSled(100),
      machine: 'scenery',
    },
    'sled-drag': {
      ...backwardWalk,
      poses: [...backwardWalk.poses].reverse(),
      arms: { raise: 42 },
      scenery: createSled(105),
      attachments: [
        [
          { kind: 'link', at: { mount: 'hands', side: 'right' }, to: { x: 105, y: 20 }, radius: 1 },
          { kind: 'link', at: { mount: 'hands', side: 'left' }, to: { x: 105, y: 20 }, radius: 1 },
        ],
      ],
      machine: 'scenery',
    },
  };
}
