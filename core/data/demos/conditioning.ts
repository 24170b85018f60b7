import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { Attachment, MountName } from '../../src/training/demos/equipment/attachments';
import {
  createPost,
  createRing,
  createRoller,
  createSlab,
  createTubing,
} from '../../src/training/demos/equipment/scenery';
import type { Point, SceneryPart } from '../../src/training/demos/equipment/scenery';
import type { ArmPose, Pose, TrunkPose, WorldTarget } from '../../src/training/demos/figure/pose';
import { ROW_FINISH } from './parts/armPoses';
import { HINGED, mirrorPose, QUARTER_SQUAT, SPLIT_STANCE, STANDING, varyArms } from './parts/basePoses';
import { createRevolution } from './parts/createRevolution';
import { createBackedSeat } from './parts/stations';

const CRANK_LENGTH = 15;

function createLinkPair(mount: MountName, to: Point, halfWidth: number, radius: number): Attachment[] {
  return [
    { kind: 'link', at: { mount, side: 'right' }, to: { ...to, z: halfWidth }, radius },
    { kind: 'link', at: { mount, side: 'left' }, to: { ...to, z: -halfWidth }, radius },
  ];
}

function createPedaling(
  trunk: TrunkPose,
  crank: { x: number; y: number },
  getArm: (angle: number) => ArmPose,
): DemoDefinition {
  const getFoot = (angle: number): WorldTarget => ({
    x: crank.x - 8 + CRANK_LENGTH * Math.cos(angle),
    y: crank.y - CRANK_LENGTH * Math.sin(angle),
    out: 11,
    heel: (trunk.lean ?? 0) < 0 ? -50 : 12,
  });
  return { ...createRevolution(trunk, getArm, getFoot), attachments: [createLinkPair('soles', crank, 6, 1.6)] };
}

function createBikeDemos(): DemoDefinitions {
  const crank = { x: 0, y: 30 };
  const onSaddle = { x: -22, y: 102 };
  const saddle = [createTubing([crank, { x: -21, y: 88 }]), createSlab({ x: -34, y: 92 }, { x: -8, y: 92 }, 14, 4)];
  const createHandlebar = (x: number, y: number): SceneryPart[] =>
    createTubing([
      { x, y, z: -22 },
      { x, y, z: 22 },
    ]);
  const base = [createTubing([{ x: -38, y: 3 }, crank, { x: 48, y: 34 }, { x: 62, y: 3 }, { x: -38, y: 3 }], 2.8)];
  const airBike = createPedaling({ ...onSaddle, lean: 14 }, crank, (angle) => ({
    x: 30 - 14 * Math.cos(angle),
    y: 128,
    out: 24,
  }));
  const recumbentSeat = { x: -40, y: 52, lean: -22 };
  return {
    cycle: {
      ...createPedaling({ ...onSaddle, lean: 44, curl: 10, nod: -30 }, crank, () => ({ x: 52, y: 97, out: 20 })),
      scenery: [
        ...saddle,
        createRing({ x: -44, y: 34 }, 32),
        createRing({ x: 62, y: 34 }, 32),
        createTubing([crank, { x: -44, y: 34 }, { x: -17, y: 78 }, { x: 45, y: 82 }, crank], 1.8),
        createTubing(
          [
            { x: 62, y: 34 },
            { x: 42, y: 92 },
            { x: 52, y: 95 },
          ],
          1.8,
        ),
        createHandlebar(52, 95),
      ],
    },
    'stationary-bike': {
      ...createPedaling({ ...onSaddle, lean: 28, nod: -14 }, crank, () => ({ x: 44, y: 114, out: 20 })),
      scenery: [
        ...saddle,
        ...base,
        createRoller({ x: 48, y: 32 }, 22, 6),
        createTubing([
          { x: 48, y: 34 },
          { x: 36, y: 100 },
          { x: 44, y: 112 },
        ]),
        createHandlebar(44, 112),
      ],
    },
    'air-bike': {
      ...airBike,
      scenery: [...saddle, ...base, createRing({ x: 52, y: 40 }, 32), createRoller({ x: 52, y: 40 }, 25, 8)],
      attachments: [createLinkPair('soles', crank, 6, 1.6), createLinkPair('hands', { x: 36, y: 50 }, 20, 1.8)],
    },
    'recumbent-bike': {
      ...createPedaling(recumbentSeat, { x: 34, y: 34 }, () => ({ raise: -8, spread: 14, bend: 35 })),
      scenery: [
        createBackedSeat(recumbentSeat),
        createRoller({ x: 40, y: 28 }, 24, 8),
        createTubing([
          { x: -60, y: 3 },
          { x: 60, y: 3 },
          { x: 48, y: 92 },
        ]),
        createSlab({ x: 40, y: 90 }, { x: 52, y: 108 }, 26, 4),
      ],
    },
  };
}

export function createConditioningDemos(): DemoDefinitions {
  const feetOnRower = { x: 56, y: 16, out: 11, heel: -45 };
  const guard: ArmPose = { forward: 22, up: 10, out: 12 };
  const punch: ArmPose = { forward: 56, up: 8, out: 28, pole: 'flared' };
  const fightingStance: Pose = { ...mirrorPose(SPLIT_STANCE), y: 85, lean: 6, arms: guard, leftArm: guard };
  const ropeWave: Pose = {
    ...QUARTER_SQUAT,
    x: -18,
    y: 72,
    lean: 28,
    nod: -16,
    arms: { raise: 62, bend: 62 },
    leftArm: { raise: 30, bend: 22 },
  };
  const ropeAnchor = { x: 165, y: 16 };
  const createRope = (side: 'right' | 'left', phase: number): Attachment[] => [
    { kind: 'waveRope', at: { mount: 'hands', side }, to: ropeAnchor, phase },
  ];
  return {
    ...createBikeDemos(),

    'row-erg': {
      poses: [
        { x: 16, y: 42, lean: 24, arms: { raise: 92 }, legs: feetOnRower },
        { x: -20, y: 42, lean: 10, arms: { raise: 80 }, legs: feetOnRower },
        { x: -27, y: 42, lean: -24, arms: { ...ROW_FINISH, forward: 16, up: -18 }, legs: feetOnRower },
      ],
      durationMs: 2700,
      machine: 'scenery',
      scenery: [
        createTubing(
          [
            { x: -62, y: 26 },
            { x: 56, y: 22 },
            { x: 112, y: 48 },
          ],
          3,
        ),
        createPost({ x: -58, y: 26 }),
        createPost({ x: 112, y: 40 }),
        createRoller({ x: 116, y: 48 }, 23, 14),
        createSlab({ x: 56, y: 12 }, { x: 76, y: 32 }, 36, 3),
      ],
      attachments: [
        createLinkPair('hands', { x: 108, y: 64 }, 0, 0.8),
        [
          {
            kind: 'platform',
            at: { mount: 'hips', side: 'center', offset: { y: -12 } },
            depth: 'far',
            extent: { x: 13 },
            halfWidth: 14,
          },
        ],
      ],
    },
    'ski-erg': {
      poses: [
        { ...STANDING, lean: 6, arms: { raise: 128, bend: 42 } },
        { ...HINGED, x: -14, y: 86, lean: 32, arms: { raise: 62, bend: 70 } },
        { ...HINGED, y: 76, lean: 56, arms: { raise: 26, spread: 8, bend: 8 } },
      ],
      durationMs: 1900,
      machine: 'scenery',
      scenery: [
        createPost({ x: 82, y: 205 }),
        createRoller({ x: 84, y: 32 }, 22, 14),
        createTubing([
          { x: 74, y: 205, z: -22 },
          { x: 82, y: 205 },
          { x: 74, y: 205, z: 22 },
        ]),
      ],
      attachments: [createLinkPair('hands', { x: 74, y: 205 }, 22, 0.8)],
    },
    elliptical: {
      ...createRevolution(
        { x: 0, y: 108, lean: 6 },
        (angle) => ({ x: 42 - 14 * Math.cos(angle), y: 140, out: 24 }),
        (angle) => ({ x: -2 + 24 * Math.cos(angle), y: 26 - 7 * Math.sin(angle), out: 10 }),
      ),
      durationMs: 1500,
      scenery: [
        createRoller({ x: -62, y: 26 }, 22, 10),
        createTubing(
          [
            { x: -70, y: 3 },
            { x: 68, y: 3 },
            { x: 62, y: 140 },
          ],
          3,
        ),
        createSlab({ x: 56, y: 140 }, { x: 68, y: 158 }, 28, 4),
      ],
      attachments: [
        createLinkPair('hands', { x: 56, y: 50 }, 20, 1.8),
        createLinkPair('soles', { x: 56, y: 50 }, 20, 1.8),
        createLinkPair('soles', { x: -62, y: 26 }, 10, 1.8),
      ],
    },
    'battle-rope': {
      playback: 'loop',
      poses: varyArms({ ...ropeWave, leftArm: undefined }, ropeWave.arms, mirrorPose(ropeWave).arms),
      overrides: {
        alternating: {
          poses: [ropeWave, mirrorPose(ropeWave)],
          attachments: [createRope('right', 0), createRope('left', 0.5)],
        },
        singleArm: { attachments: [createRope('right', 0)] },
      },
      durationMs: 700,
      machine: 'scenery',
      scenery: [createPost({ ...ropeAnchor, y: 24 })],
      attachments: [createRope('right', 0), createRope('left', 0)],
    },
    'shadow-box': {
      playback: 'loop',
      poses: [
        fightingStance,
        { ...fightingStance, twist: -26, arms: punch },
        fightingStance,
        { ...fightingStance, twist: 24, leftArm: punch },
      ],
      durationMs: 1500,
      band: 'back',
    },
  };
}
