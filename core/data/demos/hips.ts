import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createSphere } from '../../src/training/demos/equipment/freeWeights';
import { createBall, createPost, createWeightStack } from '../../src/training/demos/equipment/scenery';
import type { Pose } from '../../src/training/demos/figure/pose';
import { HANDS_ON_HIPS } from './parts/armPoses';
import {
  alternateSides,
  BRIDGE_BOTTOM,
  BRIDGE_TOP,
  HIP_WIDTH,
  QUADRUPED,
  QUADRUPED_LEG,
  QUARTER_SQUAT,
  SEATED,
  SIDE_LYING,
  SOLES_TOGETHER,
  STANDING,
  varyLegs,
} from './parts/basePoses';
import { createLeverPad, FEET_IN_STRAPS } from './parts/loads';
import { createBackedSeat, createBench, createSeat } from './parts/stations';

function createBridgeDemos(): DemoDefinitions {
  const handsOnLoad = { forward: 14, up: -48, out: 27, pole: 'out' } as const;
  const loadOnHips: Partial<DemoDefinition> = {
    arms: handsOnLoad,
    handle: 'across',
    band: { x: -4, y: 2 },
    restingLeg: { raise: 40, bend: 8 },
  };
  const unloaded = { arms: undefined };
  const bellOnHips = { arms: { ...handsOnLoad, forward: 34, up: -44 } };
  const thrustTop: Pose = {
    anchor: 'shoulder',
    x: -48,
    y: 51,
    lean: -90,
    nod: 30,
    arms: handsOnLoad,
    legs: { x: 44, out: 15 },
  };
  const hipThrust: DemoDefinition = {
    ...loadOnHips,
    poses: [{ ...thrustTop, x: -42, y: 54, lean: -48, nod: 8 }, thrustTop],
    scenery: [createBench({ from: -78, to: -46, height: 40, width: 80 })],
    restingLeg: { raise: 80, bend: 90 },
    machine: { x: -80, y: 24 },
    overrides: { kettlebell: bellOnHips },
  };
  const raisedFeet = { x: 52, y: 43, out: 10, heel: -65 };
  const elevatedBridge = [
    { ...BRIDGE_BOTTOM, legs: raisedFeet },
    { ...BRIDGE_TOP, lean: -128, nod: 44, legs: raisedFeet },
  ];
  return {
    'hip-thrust': hipThrust,
    'b-stance-hip-thrust': {
      ...hipThrust,
      poses: hipThrust.poses.map((pose) => ({ ...pose, leftLeg: { x: 66, y: 1, out: 15, heel: -40 } })),
    },
    'frog-pump': {
      ...loadOnHips,
      view: 'above',
      poses: [
        { ...BRIDGE_BOTTOM, legs: SOLES_TOGETHER },
        { ...BRIDGE_TOP, lean: -110, nod: 26, legs: SOLES_TOGETHER },
      ],
      overrides: { none: unloaded },
    },
    'glute-bridge': {
      ...loadOnHips,
      poses: [BRIDGE_BOTTOM, BRIDGE_TOP],
      overrides: {
        none: unloaded,
        kettlebell: bellOnHips,
        alternating: {
          playback: 'loop',
          poses: alternateSides(BRIDGE_TOP, { ...BRIDGE_TOP, legs: { raise: 75, bend: 90 }, leftLeg: BRIDGE_TOP.legs }),
        },
      },
    },
    'elevated-glute-bridge': {
      ...loadOnHips,
      poses: elevatedBridge,
      scenery: [createBench({ from: 42, to: 74, width: 64 })],
      restingLeg: { raise: 70, bend: 8 },
      overrides: { none: unloaded, straps: { ...FEET_IN_STRAPS, ...unloaded } },
    },
    'ball-glute-bridge': {
      poses: elevatedBridge,
      scenery: [createBall({ x: 56, y: 23 }, 23)],
      restingLeg: { raise: 70, bend: 8 },
    },
  };
}

export function createHipDemos(): DemoDefinitions {
  const onLeftLeg: Pose = { ...STANDING, arms: HANDS_ON_HIPS, leftLeg: HIP_WIDTH };
  const holdingPost: Pose = { ...onLeftLeg, x: -4, lean: 24, arms: { x: 58, y: 118, out: 8 } };
  const onLeftKnee: Pose = { ...QUADRUPED, leftLeg: QUADRUPED_LEG };
  const bandAtKnees: Partial<DemoDefinition> = { mount: 'knees', band: 'between' };
  const atRightAnkle: Partial<DemoDefinition> = { mount: 'ankles', isOneSided: true };
  const seatedKnees = varyLegs(
    { ...SEATED, arms: { raise: 0, spread: 12, bend: 25 } },
    { raise: 85, bend: 85, spread: 3 },
    { raise: 85, bend: 85, spread: 42 },
  );
  const createKneePads = (lateralOffset: number): Partial<DemoDefinition> => ({
    machine: 'scenery',
    scenery: [createBackedSeat(SEATED), createWeightStack({ x: -30, y: 130, z: -62 })],
    attachments: [
      createSphere({ mount: 'knees', side: 'right', offset: { z: lateralOffset } }, 6.5),
      createSphere({ mount: 'knees', side: 'left', offset: { z: -lateralOffset } }, 6.5),
    ],
  });
  const halfSquat: Pose = { ...QUARTER_SQUAT, x: -16, y: 74, lean: 28, nod: -18, arms: HANDS_ON_HIPS };
  const createSideStep = (rightZ: number, leftZ: number, rightY = 0, leftY = 0): Pose => ({
    ...halfSquat,
    z: (rightZ + leftZ) / 2,
    legs: { x: 0, y: rightY, out: rightZ, pole: 'open' },
    leftLeg: { x: 0, y: leftY, out: -leftZ, pole: 'open' },
  });
  return {
    ...createBridgeDemos(),
    'standing-kickback': {
      ...atRightAnkle,
      poses: varyLegs(holdingPost, { raise: 42, bend: 32 }, { raise: -18, bend: 6, flex: 10 }),
      scenery: [createPost({ x: 62, y: 135 })],
      cable: { x: 62, y: 12 },
      machine: { x: -2, y: 92, z: 24 },
      towerX: 62,
    },
    'quadruped-kickback': {
      ...atRightAnkle,
      poses: varyLegs(onLeftKnee, { raise: 80, bend: 104, flex: 40 }, { raise: -24, bend: 80 }),
      cable: { x: 105, y: 12 },
      band: 'hands',
      machine: { x: 0, y: 40, z: 24 },
      overrides: {
        dumbbell: { mount: 'knees' },
        dumbbells: { mount: 'knees' },
        smith_bar: { mount: 'soles', mountOffset: { y: 4 } },
      },
    },
    'fire-hydrant': {
      ...bandAtKnees,
      view: 'diagonal',
      poses: varyLegs(onLeftKnee, QUADRUPED_LEG, { ...QUADRUPED_LEG, spread: 72 }),
    },
    'standing-hip-abduction': {
      ...atRightAnkle,
      view: 'front',
      poses: [
        { ...onLeftLeg, legs: { raise: 6, bend: 8 } },
        { ...onLeftLeg, z: -5, tilt: -6, legs: { raise: 0, spread: 34 } },
      ],
      cable: { y: 12, z: -70 },
      machine: { x: -14, y: 92, z: 8 },
    },
    'standing-hip-adduction': {
      ...atRightAnkle,
      view: 'front',
      poses: varyLegs({ ...onLeftLeg, z: -3 }, { raise: 10, spread: 32 }, { raise: 18, spread: -22 }),
      cable: { x: 12, y: 12, z: 88 },
      machine: { x: -14, y: 92, z: 8 },
    },
    'seated-hip-abduction': {
      ...bandAtKnees,
      view: 'front',
      poses: seatedKnees,
      scenery: [createSeat()],
      overrides: { machine: createKneePads(10) },
    },
    'seated-hip-adduction': {
      view: 'front',
      poses: [...seatedKnees].reverse(),
      stillIndex: 0,
      mount: 'knees',
      scenery: [createSeat()],
      overrides: {
        machine: createKneePads(-8),
        medicine_ball: {
          poses: varyLegs(SEATED, { raise: 85, bend: 85, spread: 15 }, { raise: 85, bend: 85, spread: 10 }),
        },
      },
    },
    'side-lying-leg-raise': {
      ...bandAtKnees,
      isOneSided: true,
      poses: varyLegs(SIDE_LYING, SIDE_LYING.legs, { raise: 0, spread: 36 }),
    },
    'side-lying-adduction': {
      poses: [2, -20].map((spread) => ({
        ...SIDE_LYING,
        legs: { x: -36, out: 30, toeOut: 90, pole: 'out' },
        leftLeg: { raise: 0, spread },
      })),
    },
    clamshell: {
      ...bandAtKnees,
      isOneSided: true,
      poses: varyLegs(
        { ...SIDE_LYING, leftLeg: { raise: 45, bend: 90, spread: 2 } },
        { raise: 45, bend: 90, spread: -9, rotation: 6 },
        { raise: 38, bend: 90, spread: 30, rotation: 56 },
      ),
    },
    'lateral-walk': {
      ...bandAtKnees,
      view: 'front',
      poses: [
        createSideStep(0, -32),
        createSideStep(17, -32, 7),
        createSideStep(32, -32),
        createSideStep(32, -15, 0, 7),
        createSideStep(32, 0),
      ],
      durationMs: 3200,
      stillIndex: 2,
    },
    'standing-knee-raise': {
      ...atRightAnkle,
      poses: varyLegs(onLeftLeg, { raise: 6, bend: 12 }, { raise: 98, bend: 98 }),
      cable: { x: -70, y: 12 },
      band: 'between',
      machine: 'scenery',
      overrides: {
        machine: {
          scenery: [createWeightStack({ x: -30, y: 130, z: -30 })],
          attachments: [createLeverPad('knees', { y: 92 })],
        },
      },
    },
  };
}
