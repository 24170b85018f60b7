import type { ChestTarget, LimbAngles } from '../../../src/training/demos/figure/pose';

/** Straight arms that hang vertically from a chest pitched by `chestLean` degrees. */
export function hangArms(chestLean: number): LimbAngles {
  return { raise: chestLean, spread: 7 };
}

export const ARMS_DOWN: LimbAngles = { raise: 0, spread: 8, bend: 4 };
export const ARMS_AT_THIGHS: LimbAngles = { raise: 12, spread: 6 };
export const ARMS_FORWARD: LimbAngles = { raise: 90 };
export const ARMS_UP: LimbAngles = { raise: 176, spread: 6 };
export const ARMS_OUT: LimbAngles = { raise: 0, spread: 88, bend: 8 };
/** Beside a supine trunk, on the floor. */
export const ARMS_ON_FLOOR: LimbAngles = { raise: -6, spread: 14 };

export const BACK_RACK: ChestTarget = { forward: -9, up: 4, out: 40, pole: 'down' };
export const FRONT_RACK: ChestTarget = { forward: 11, up: 6, out: 23 };
export const GOBLET: ChestTarget = { forward: 23, up: -8, out: 6 };
export const PRESS_START: ChestTarget = { forward: 13, up: 5, out: 28 };
export const OVERHEAD: ChestTarget = { forward: 0, up: 60.5, out: 22, pole: 'flared' };
export const HANDS_ON_HIPS: ChestTarget = { forward: 4, up: -40, out: 17, pole: 'out' };
export const HANDS_BEHIND_HEAD: ChestTarget = { forward: -6, up: 21, out: 8, pole: 'flared' };
export const HANDS_ON_CHEST: ChestTarget = { forward: 17, up: -6, out: 5, pole: 'open' };
/** The end of a row: hands at the lower ribs, elbows behind the back. */
export const ROW_FINISH: ChestTarget = { forward: 13, up: -24, out: 22 };
