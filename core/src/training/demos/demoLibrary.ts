import { createAbdominalDemos } from '../../../data/demos/abdominals';
import { createArmDemos } from '../../../data/demos/arms';
import { createChestDemos } from '../../../data/demos/chest';
import { createConditioningDemos } from '../../../data/demos/conditioning';
import { createFloorMobilityDemos } from '../../../data/demos/floorMobility';
import { createHingeDemos } from '../../../data/demos/hinges';
import { createHipDemos } from '../../../data/demos/hips';
import { createLegIsolationDemos } from '../../../data/demos/legIsolation';
import { createLocomotionDemos } from '../../../data/demos/locomotion';
import { createLungeDemos } from '../../../data/demos/lunges';
import { createOlympicLiftDemos } from '../../../data/demos/olympicLifts';
import { createOverheadPressDemos } from '../../../data/demos/overheadPresses';
import { createPlankDemos } from '../../../data/demos/planks';
import { createPlyometricDemos } from '../../../data/demos/plyometrics';
import { createPushUpDemos } from '../../../data/demos/pushUps';
import { createRotationDemos } from '../../../data/demos/rotations';
import { createRowDemos } from '../../../data/demos/rows';
import { createShoulderDemos } from '../../../data/demos/shoulders';
import { createSidePlankDemos } from '../../../data/demos/sidePlanks';
import { createSquatDemos } from '../../../data/demos/squats';
import { createStandingMobilityDemos } from '../../../data/demos/standingMobility';
import { createSwimDemos } from '../../../data/demos/swimming';
import { createVerticalPullDemos } from '../../../data/demos/verticalPulls';
import type { DemoDefinition } from './demoDefinition';

const DEMO_FACTORIES = [
  createSquatDemos,
  createLungeDemos,
  createHingeDemos,
  createHipDemos,
  createLegIsolationDemos,
  createChestDemos,
  createPushUpDemos,
  createOverheadPressDemos,
  createShoulderDemos,
  createRowDemos,
  createVerticalPullDemos,
  createArmDemos,
  createAbdominalDemos,
  createPlankDemos,
  createSidePlankDemos,
  createRotationDemos,
  createOlympicLiftDemos,
  createPlyometricDemos,
  createLocomotionDemos,
  createConditioningDemos,
  createSwimDemos,
  createFloorMobilityDemos,
  createStandingMobilityDemos,
];

let demosById: Map<string, DemoDefinition> | undefined;

/** Builds the definitions on the first call, so that app start does not evaluate them. */
export function getDemos(): ReadonlyMap<string, DemoDefinition> {
  demosById ??= new Map(DEMO_FACTORIES.flatMap((createDemos) => Object.entries(createDemos())));
  return demosById;
}
