import type { DemoDefinition } from '../../../src/training/demos/demoDefinition';
import type { Attachment, MountName, MountPoint } from '../../../src/training/demos/equipment/attachments';
import type { Point } from '../../../src/training/demos/equipment/scenery';
import { BACK_RACK, FRONT_RACK, GOBLET, HANDS_ON_HIPS } from './armPoses';

type Overrides = NonNullable<DemoDefinition['overrides']>;

/** The hands hold straps for balance, at a fixed `x`. */
export function createStrapAssist(x: number): Partial<DemoDefinition> {
  return { arms: { x, y: 112, out: 16 }, straps: { x: x + 62, y: 205 } };
}

/** How each implement is carried in a leg exercise whose poses have the arms hanging. */
export const CARRY_OVERRIDES: Overrides = {
  none: { arms: HANDS_ON_HIPS },
  barbell: { arms: BACK_RACK },
  smith_bar: { arms: BACK_RACK },
  dowel: { arms: BACK_RACK },
  sandbag: { arms: BACK_RACK },
  dumbbell: { arms: GOBLET },
  kettlebell: { arms: GOBLET },
  plate: { arms: GOBLET },
  medicine_ball: { arms: GOBLET },
  landmine: { arms: GOBLET },
  band: { arms: FRONT_RACK },
  straps: { arms: { forward: 38, up: -4, out: 15 }, straps: { x: 140, y: 180 } },
};

export const CARRIED_LOAD: Partial<DemoDefinition> = { handle: 'neutral', overrides: CARRY_OVERRIDES };

/** The straps hold the feet, in place of any scenery. */
export const FEET_IN_STRAPS: Partial<DemoDefinition> = { mount: 'ankles', scenery: [], attachments: [] };

const UNDER_FEET: MountPoint = { mount: 'soles', side: 'center', offset: { y: -4 } };
const HUNG_FROM_BELT: Partial<DemoDefinition> = {
  view: 'diagonal',
  mount: 'hips',
  mountOffset: { x: 14, y: -32 },
  attachments: [
    [
      {
        kind: 'link',
        at: { mount: 'hips', side: 'right', offset: { y: 12, z: 6 } },
        to: { mount: 'hips', side: 'center', offset: { x: 14, y: -32 } },
        radius: 1,
      },
    ],
  ],
};

/** Added weight and assistance, for a body that hangs from or is supported by its hands. */
export const BODYWEIGHT_LOADS: Overrides = {
  plate: HUNG_FROM_BELT,
  kettlebell: HUNG_FROM_BELT,
  dumbbell: { mount: 'ankles' },
  medicine_ball: { mount: 'knees' },
  band: { mount: 'knees', band: 'hands' },
  straps: { scenery: [] },
  machine: {
    machine: 'scenery',
    attachments: [
      [
        {
          kind: 'platform',
          at: UNDER_FEET,
          extent: { x: 18 },
          halfWidth: 20,
          depth: 'far',
        },
        { kind: 'link', at: UNDER_FEET, to: { x: 56, y: 4 }, radius: 2, depth: 'far' },
      ],
    ],
  },
};

/** A machine's padded roller, on a lever that turns about `pivot`. */
export function createLeverPad(mount: MountName, pivot: Point): Attachment[] {
  return [
    {
      kind: 'link',
      at: { mount, side: 'right', offset: { z: -26 } },
      to: { ...pivot, z: -18 },
      radius: 2,
      depth: 'far',
    },
    { kind: 'cylinder', at: { mount, side: 'right' }, axis: 'lateral', start: -24, end: 8, radius: 6 },
  ];
}

/** A slider on the floor, `depth` centimeters under the right ankle and as wide as both feet. */
export function createSlider(depth: number): Attachment[] {
  return [
    {
      kind: 'platform',
      at: { mount: 'ankles', side: 'right', offset: { y: -depth, z: -8 } },
      extent: { x: 10 },
      halfWidth: 15,
      depth: 'far',
    },
  ];
}

/** A plate that follows the right foot and spans both. */
export function createFootplate(extent: Point): Attachment[] {
  return [
    {
      kind: 'platform',
      at: { mount: 'soles', side: 'right', offset: { z: -14 } },
      extent,
      halfWidth: 28,
      depth: 'far',
    },
  ];
}
