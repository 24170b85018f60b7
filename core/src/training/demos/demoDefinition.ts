import type { DemoImplement } from './demoReference';
import type { Attachment, AxisName, MountName } from './equipment/attachments';
import type { Point, SceneryPart } from './equipment/scenery';
import type { ArmPose, LegPose, Pose } from './figure/pose';

export type ViewName = 'side' | 'diagonal' | 'front' | 'rear' | 'above';

/**
 * - `reverse`: to the last pose and back.
 * - `hold`: the same, with a long pause in the last pose.
 * - `restart`: to the last pose, then a cut to the first.
 * - `loop`: through every pose and on to the first, easing into each.
 * - `cycle`: the same at constant speed.
 */
export type Playback = 'reverse' | 'hold' | 'restart' | 'loop' | 'cycle';

export interface DemoDefinition {
  poses: Pose[];
  /** Replaces both arms in every pose. */
  arms?: ArmPose;
  /** The default is `side`. */
  view?: ViewName;
  /** The default is `reverse`. */
  playback?: Playback;
  /** The length of one cycle; the default depends on `playback` and the number of poses. */
  durationMs?: number;
  /** The pose that a still image shows; the default is 1. */
  stillIndex?: number;
  scenery?: SceneryPart[][];
  /** Moving equipment that is drawn with every implement. */
  attachments?: Attachment[][];

  /** Where the implement is held; the default is `hands`. */
  mount?: MountName;
  mountOffset?: Point;
  /** Only the right side holds the implement, and the poses already position the left. */
  isOneSided?: boolean;
  /** The axis of a dumbbell's handle; the default is `oblique`. With `limb`, a weight swings in line with the arm. */
  handle?: AxisName;
  /** A barbell carries small plates, which leave the working joint visible. */
  hasSmallPlates?: boolean;
  /** The pulley; the default is low and in front. */
  cable?: Point;
  /** The x of the weight stack, when the pulley or the lever's pivot hangs from a beam that extends from it. */
  towerX?: number;
  /** The left side has its own pulley or band anchor, mirrored in z. */
  hasTwoPulleys?: boolean;
  /** The band's fixed end; the default is `cable`, or else `soles`. `between` joins the mount's two points. */
  band?: Point | MountName | 'between';
  /** The straps' anchor; the default is above the mount. */
  straps?: Point;
  /** The landmine's pivot; the default is in front. */
  landmine?: Point;
  /** The pivot of the lever arms, or `scenery` when `scenery` and `attachments` already draw the machine. */
  machine?: Point | 'scenery';

  /** The left arm's pose under `singleArm`. */
  restingArm?: ArmPose;
  /** The left leg's pose under `singleLeg`. */
  restingLeg?: LegPose;
  /** The limbs that take turns under `alternating`; the default is `arms`. `opposite` pairs an arm with the other leg. */
  alternatingLimbs?: 'arms' | 'legs' | 'opposite';
  /** Fields that differ for one implement or option. */
  overrides?: Partial<Record<DemoImplement | 'singleArm' | 'singleLeg' | 'alternating', Partial<DemoDefinition>>>;
}

export type DemoDefinitions = Record<string, DemoDefinition>;
