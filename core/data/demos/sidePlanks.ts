import type { DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { Pose } from '../../src/training/demos/figure/pose';
import { HANDS_ON_HIPS } from './parts/armPoses';
import { FEET_IN_STRAPS } from './parts/loads';
import { createBench } from './parts/stations';

export function createSidePlankDemos(): DemoDefinitions {
  const sidePlank: Pose = {
    anchor: 'shoulder',
    x: 48,
    y: 52,
    lean: 73.7,
    roll: 90,
    arms: HANDS_ON_HIPS,
    leftArm: { x: 53, y: 4, out: -31, pole: 'out' },
    legs: { raise: 0, spread: -5 },
    leftLeg: { raise: 0 },
  };
  const hipsLowered: Pose = {
    ...sidePlank,
    x: 43,
    y: 50,
    lean: 57,
    legs: { raise: 0, spread: 22.5 },
    leftLeg: { raise: 0, spread: -26 },
  };
  const armRaised = { raise: 0, spread: 106 };
  const onBench: Pose = { ...sidePlank, lean: 84, legs: { raise: 0, spread: 2 }, leftLeg: { raise: 0, spread: 4 } };
  return {
    'side-plank': {
      playback: 'hold',
      isOneSided: true,
      poses: [hipsLowered, { ...sidePlank, arms: armRaised }],
      overrides: {
        straps: {
          ...FEET_IN_STRAPS,
          poses: [
            { ...sidePlank, legs: { raise: 0, spread: 10 }, leftLeg: { raise: 0, spread: -15 } },
            { ...sidePlank, lean: 84 },
          ],
        },
      },
    },
    'side-plank-dip': { isOneSided: true, poses: [sidePlank, hipsLowered] },
    'side-plank-leg-raise': {
      isOneSided: true,
      poses: [sidePlank, { ...sidePlank, legs: { raise: 0, spread: 34 } }],
      mount: 'knees',
      band: 'between',
    },
    'copenhagen-plank': {
      playback: 'hold',
      poses: [{ ...sidePlank, lean: 70, legs: { raise: 0, spread: 24 }, leftLeg: { raise: 0, spread: -6 } }, onBench],
      scenery: [createBench({ from: -98, to: -66, width: 60 })],
    },
  };
}
