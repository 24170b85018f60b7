import type { DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { Pose } from '../../src/training/demos/figure/pose';
import { FRONT_RACK, GOBLET, hangArms, OVERHEAD } from './parts/armPoses';
import { HIP_WIDTH, LUNGE_BOTTOM, LUNGE_FRONT_FOOT, LUNGE_REAR_FOOT, mirrorPose, STANDING } from './parts/basePoses';
import { CARRIED_LOAD, CARRY_OVERRIDES, createStrapAssist } from './parts/loads';
import { createBench, createBox } from './parts/stations';

export function createLungeDemos(): DemoDefinitions {
  const flatRearFoot = { ...LUNGE_REAR_FOOT, heel: 0 };
  const splitTop: Pose = { ...LUNGE_BOTTOM, x: -3, y: 81, leftLeg: { ...LUNGE_REAR_FOOT, heel: 42 } };
  const standingAtFront: Pose = { ...STANDING, x: 39, legs: LUNGE_FRONT_FOOT, leftLeg: LUNGE_FRONT_FOOT };
  const rearFootInAir: Pose = { ...splitTop, x: 24, y: 86, leftLeg: { x: -22, y: 9, out: 10, heel: 35 } };
  const reverseLunge = [standingAtFront, rearFootInAir, { ...splitTop, x: 5, y: 74 }, LUNGE_BOTTOM];
  const forwardLunge: Pose[] = [
    { ...STANDING, x: -57, legs: flatRearFoot, leftLeg: flatRearFoot },
    { ...STANDING, x: -42, y: 90, legs: { x: -8, y: 16, out: 10 }, leftLeg: flatRearFoot },
    { ...splitTop, x: -10, y: 76 },
    LUNGE_BOTTOM,
  ];
  const rackedLoads = {
    barbell: { arms: FRONT_RACK },
    dumbbells: { arms: FRONT_RACK },
    kettlebells: { arms: FRONT_RACK },
  };
  const rearFootOnBench = { x: -76, y: 44, out: 9, heel: 140 };
  const bulgarianSplitSquat = [
    { ...LUNGE_BOTTOM, x: 8, y: 86, lean: 10, arms: hangArms(10), leftLeg: rearFootOnBench },
    { ...LUNGE_BOTTOM, lean: 18, y: 54, arms: hangArms(18), leftLeg: rearFootOnBench },
  ];
  const footOnStep = { ...LUNGE_FRONT_FOOT, y: 12 };
  const footOnBox = { x: 38, y: 38, out: 10 };
  const stepUp: Pose[] = [
    { ...STANDING, x: 4, lean: 12, arms: hangArms(12), legs: footOnBox, leftLeg: { x: -6, out: 10 } },
    { x: 18, y: 106, lean: 18, arms: hangArms(18), legs: footOnBox, leftLeg: { x: -6, y: 10, out: 10, heel: 45 } },
    { x: 33, y: 126, lean: 6, arms: hangArms(6), legs: footOnBox, leftLeg: { x: 8, y: 44, out: 10, heel: 25 } },
  ];
  const standingOnBox: Pose = { ...STANDING, x: 39, y: 130.8, legs: footOnBox };
  const onBox = { ...CARRIED_LOAD, scenery: [createBox({ from: 24, to: 68, height: 38 })], cable: { x: 105, y: 12 } };
  const footOnSideBox = { x: 0, y: 32, out: 34 };
  const cossackSquat: Pose = {
    x: -20,
    y: 36,
    z: 36,
    lean: 30,
    nod: -16,
    arms: GOBLET,
    legs: { x: 0, out: 50, toeOut: 25, pole: 'open' },
    leftLeg: { x: 0, out: 50, toeOut: 25, pole: 'open' },
  };
  const trailingFoot = { x: 0, out: 45, toeOut: 8 };
  return {
    'forward-lunge': { ...CARRIED_LOAD, poses: forwardLunge, stillIndex: 3 },
    'reverse-lunge': {
      ...CARRIED_LOAD,
      poses: reverseLunge,
      stillIndex: 3,
      cable: { x: 110, y: 12 },
      overrides: { ...CARRY_OVERRIDES, straps: createStrapAssist(62) },
      band: { x: 44, y: 2, z: 10 },
    },
    'walking-lunge': {
      ...CARRIED_LOAD,
      playback: 'restart',
      durationMs: 5200,
      stillIndex: 3,
      poses: [
        ...forwardLunge,
        { ...splitTop, x: 8, y: 74 },
        { ...standingAtFront, leftLeg: { x: 40, y: 18, out: 10, heel: 20 } },
        { ...splitTop, x: 86, y: 76, legs: { ...LUNGE_FRONT_FOOT, heel: 42 }, leftLeg: { x: 134, out: 10 } },
        { ...LUNGE_BOTTOM, x: 96, legs: { ...LUNGE_FRONT_FOOT, heel: 60 }, leftLeg: { x: 134, out: 10 } },
      ],
    },
    'goblet-lunge': { poses: reverseLunge, stillIndex: 3, arms: GOBLET, handle: 'neutral', overrides: rackedLoads },
    'overhead-lunge': { poses: reverseLunge, stillIndex: 3, arms: OVERHEAD },
    'split-squat': {
      ...CARRIED_LOAD,
      poses: [splitTop, LUNGE_BOTTOM],
      cable: { x: 100, y: 12 },
      band: { x: 44, y: 2, z: 10 },
    },
    'goblet-split-squat': { poses: [splitTop, LUNGE_BOTTOM], arms: GOBLET, handle: 'neutral', overrides: rackedLoads },
    'bulgarian-split-squat': {
      poses: bulgarianSplitSquat,
      scenery: [createBench({ from: -80, to: -48, width: 64 })],
      handle: 'neutral',
      cable: { x: 100, y: 12 },
      band: { x: 44, y: 2, z: 10 },
      overrides: CARRY_OVERRIDES,
    },
    'front-foot-elevated-split-squat': {
      ...CARRIED_LOAD,
      poses: [
        { ...splitTop, y: 85, legs: footOnStep },
        { ...LUNGE_BOTTOM, x: 5, legs: footOnStep },
      ],
      scenery: [createBox({ from: 26, to: 64, height: 12 })],
    },
    'step-up': { ...onBox, poses: [...stepUp, { ...standingOnBox, leftLeg: footOnBox }], stillIndex: 0 },
    'step-up-knee-raise': {
      ...onBox,
      poses: [...stepUp, { ...standingOnBox, leftLeg: { raise: 95, bend: 95 } }],
      stillIndex: 3,
    },
    'deficit-reverse-lunge': {
      ...CARRIED_LOAD,
      poses: [
        { ...standingAtFront, y: 104.8, legs: footOnStep, leftLeg: footOnStep },
        { ...rearFootInAir, y: 97, legs: footOnStep, leftLeg: { x: -18, y: 16, out: 10, heel: 35 } },
        { ...splitTop, x: 5, y: 76, legs: footOnStep },
        { ...LUNGE_BOTTOM, x: 5, legs: footOnStep },
      ],
      stillIndex: 3,
      scenery: [createBox({ from: 26, to: 64, height: 12 })],
    },
    'lateral-step-up': {
      ...CARRIED_LOAD,
      view: 'front',
      poses: [
        {
          x: -12,
          y: 90,
          z: 12,
          lean: 22,
          arms: hangArms(22),
          legs: { ...footOnSideBox, pole: 'open' },
          leftLeg: { x: 0, out: 4 },
        },
        { ...STANDING, y: 124.8, z: 27, legs: footOnSideBox, leftLeg: { x: 0, y: 34, out: -8 } },
      ],
      stillIndex: 0,
      scenery: [createBox({ from: -18, to: 26, height: 32, z: 42 })],
    },
    'lateral-lunge': {
      view: 'front',
      poses: [
        { ...STANDING, z: -35, legs: { x: 0, out: -24 }, leftLeg: trailingFoot },
        {
          ...STANDING,
          y: 88,
          z: -16,
          lean: 8,
          arms: hangArms(14),
          legs: { x: 0, y: 10, out: 18 },
          leftLeg: trailingFoot,
        },
        {
          x: -6,
          y: 78,
          z: 2,
          lean: 16,
          arms: hangArms(22),
          legs: { x: 0, out: 46, toeOut: 15, pole: 'open' },
          leftLeg: trailingFoot,
        },
        {
          x: -22,
          y: 54,
          z: 30,
          lean: 38,
          nod: -20,
          arms: hangArms(42),
          legs: { x: 0, out: 46, toeOut: 15, pole: 'open' },
          leftLeg: trailingFoot,
        },
      ],
      stillIndex: 3,
      handle: 'neutral',
      cable: { x: 20, y: 12, z: 90 },
      overrides: { ...CARRY_OVERRIDES, none: { arms: GOBLET } },
    },
    'cossack-squat': {
      view: 'front',
      poses: [cossackSquat, { ...cossackSquat, x: -4, y: 78, z: 0, lean: 8, nod: 0 }, mirrorPose(cossackSquat)],
      durationMs: 5200,
      stillIndex: 0,
      overrides: { ...CARRY_OVERRIDES, none: {} },
    },
    'curtsy-lunge': {
      ...CARRIED_LOAD,
      view: 'diagonal',
      poses: [
        { ...STANDING, leftLeg: HIP_WIDTH },
        { ...STANDING, x: -6, y: 86, z: 4, lean: 8, arms: hangArms(8), leftLeg: { x: -40, y: 8, out: -4, heel: 35 } },
        { ...STANDING, x: -16, y: 74, z: 8, lean: 14, arms: hangArms(14), leftLeg: { x: -62, out: -42, heel: 55 } },
        { ...STANDING, x: -24, y: 56, z: 10, lean: 20, arms: hangArms(20), leftLeg: { x: -62, out: -42, heel: 62 } },
      ],
      stillIndex: 3,
    },
  };
}
