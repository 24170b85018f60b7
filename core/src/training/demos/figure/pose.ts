// Lengths are centimeters and angles are degrees. An omitted number is 0.

/** The direction in which an elbow or a knee points, relative to the trunk. */
export type PoleName = 'natural' | 'open' | 'flared' | 'splayed' | 'out' | 'down' | 'back' | 'forward' | 'up';

/** Forward kinematics, relative to the trunk. All zeros is a straight limb that hangs along the trunk. */
export interface LimbAngles {
  /** Elevation at the shoulder or hip: 90 is perpendicular to the trunk; a negative value extends backward. */
  raise: number;
  /** The direction of `raise`: 0 is forward, 90 is sideways, and a negative value crosses the body. */
  plane?: number;
  /** Abduction away from the midline, applied after `raise`. */
  spread?: number;
  /** Elbow or knee flexion. */
  bend?: number;
  /** External rotation about the upper arm or thigh. */
  rotation?: number;
  /** Wrist flexion or ankle plantar flexion. */
  flex?: number;
}

/** Inverse kinematics to a point in the scene: the center of a hand, or the surface under a flat foot's ankle. */
export interface WorldTarget {
  x: number;
  y?: number;
  /** Distance from z = 0 toward the limb's own side. */
  out: number;
  pole?: PoleName;
  /** A positive value lifts the heel about the ball of the foot; a negative value lifts the toes about the ankle. */
  heel?: number;
  toeOut?: number;
}

/** Inverse kinematics to a point that moves with the chest, measured from the midpoint of the shoulders. */
export interface ChestTarget {
  forward: number;
  up: number;
  out: number;
  pole?: PoleName;
}

export type ArmPose = LimbAngles | WorldTarget | ChestTarget;
export type LegPose = LimbAngles | WorldTarget;

/** A leg joint is that of the right leg, which must then be posed with `LimbAngles`. */
type AnchorJoint = 'shoulder' | 'knee' | 'ankle' | 'toe';

export interface TrunkPose {
  /** The joint that `x` and `y` position; the default is the hip. */
  anchor?: AnchorJoint;
  x: number;
  y: number;
  /** Lateral position of the pelvis. */
  z?: number;
  /** Pitch of the pelvis: 90 is prone with the head toward +x, and -90 is supine with the head toward -x. */
  lean?: number;
  /** Lateral inclination of the pelvis, to the right. */
  tilt?: number;
  /** Rotation of the pelvis about the spine, to the right. */
  roll?: number;
  /** `curl`, `sideBend` and `twist` are the same three rotations, of the chest relative to the pelvis. */
  curl?: number;
  sideBend?: number;
  twist?: number;
  /** Neck flexion. */
  nod?: number;
  /** Lateral neck flexion, to the right. */
  headTilt?: number;
  /** Shoulder elevation in centimeters. */
  shrug?: number;
  /** Forward displacement of the shoulders in centimeters. */
  protraction?: number;
}

/** `arms` and `legs` pose both sides as mirror images, unless `leftArm` or `leftLeg` overrides the left. */
export interface Pose extends TrunkPose {
  arms: ArmPose;
  legs: LegPose;
  leftArm?: ArmPose;
  leftLeg?: LegPose;
  /** How far the implement has traveled from the hands, in line with the arms. */
  throwDistance?: number;
}
