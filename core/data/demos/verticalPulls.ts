import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { accentuateParts, createRoller, createTubing } from '../../src/training/demos/equipment/scenery';
import type { ChestTarget, Pose } from '../../src/training/demos/figure/pose';
import { HANGING, HINGED, KNEELING, PULL_UP_BAR_HEIGHT, SEATED, varyArms } from './parts/basePoses';
import { BODYWEIGHT_LOADS } from './parts/loads';
import { createFixedBar, createSeat } from './parts/stations';

export function createVerticalPullDemos(): DemoDefinitions {
  const onBar: Partial<DemoDefinition> = {
    scenery: [createFixedBar()],
    straps: { y: 262 },
    overrides: BODYWEIGHT_LOADS,
  };
  const chinOverBar: Pose = { ...HANGING, x: -3, y: 159, lean: -13, nod: -8, legs: { raise: 2, bend: 30, flex: 25 } };
  const reachingUp: ChestTarget = { forward: 18, up: 56, out: 32, pole: 'flared' };
  const atCollarbone: ChestTarget = { forward: 15, up: 0, out: 32, pole: 'down' };
  const handsOverBar = { x: 0, y: PULL_UP_BAR_HEIGHT, out: 27, pole: 'back' } as const;
  const onRope: Pose = {
    x: -16,
    y: 104,
    lean: -4,
    arms: { x: 0, y: 204, out: 2, pole: 'open' },
    leftArm: { x: 0, y: 174, out: 2, pole: 'open' },
    legs: { x: -2, y: 62, out: 4 },
  };
  const standingOnRope: Pose = { ...onRope, y: 146 };
  return {
    'pull-up': { ...onBar, view: 'rear', poses: [HANGING, chinOverBar] },
    'dead-hang': { ...onBar, view: 'diagonal', playback: 'hold', poses: [HANGING, { ...HANGING, y: 100, shrug: 5 }] },
    'scapular-pull-up': {
      ...onBar,
      view: 'rear',
      poses: [
        { ...HANGING, y: 99, shrug: 6 },
        { ...HANGING, x: 3, y: 109, lean: -6, shrug: -3 },
      ],
      durationMs: 2200,
    },
    'muscle-up': {
      ...onBar,
      straps: { y: 310 },
      poses: [
        HANGING,
        { ...chinOverBar, x: -4, y: 170, lean: -22, legs: { raise: 20, bend: 10, flex: 25 } },
        { ...HANGING, x: -22, y: 198, lean: 38, arms: handsOverBar, legs: { raise: 55, flex: 25 } },
        { ...HANGING, x: -13, y: 226, lean: 14, arms: handsOverBar, legs: { raise: 20, flex: 25 } },
      ],
      stillIndex: 2,
    },
    'rope-climb': {
      playback: 'restart',
      poses: [
        onRope,
        standingOnRope,
        { ...standingOnRope, leftArm: { x: 0, y: 244, out: 2, pole: 'open' } },
        { ...standingOnRope, leftArm: { x: 0, y: 244, out: 2, pole: 'open' }, legs: { x: -2, y: 104, out: 4 } },
      ],
      stillIndex: 0,
      scenery: [accentuateParts(createTubing([{ y: 14 }, { y: 262 }], 2))],
    },
    'lat-pulldown': {
      poses: [
        { ...SEATED, lean: -4, arms: reachingUp },
        { ...SEATED, lean: -16, arms: atCollarbone },
      ],
      view: 'rear',
      scenery: [createSeat(), createRoller({ x: 30, y: 67 }, 6, 46)],
      cable: { x: 16, y: 195 },
      towerX: 72,
      machine: { x: 72, y: 160 },
    },
    'kneeling-pulldown': {
      poses: varyArms(KNEELING, { ...reachingUp, forward: 30, up: 51, out: 22 }, { ...atCollarbone, up: -6, out: 27 }),
      cable: { x: 66, y: 190 },
    },
    'straight-arm-pulldown': {
      poses: varyArms({ ...HINGED, x: -14, y: 89, lean: 28, nod: -8 }, { raise: 145, bend: 8 }, { raise: 26, bend: 8 }),
      stillIndex: 0,
      cable: { x: 102, y: 190 },
    },
  };
}
