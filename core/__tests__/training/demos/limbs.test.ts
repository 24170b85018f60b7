import { type Chain, computeAngleGoal, computeTargetGoal, solveChain } from '@core/training/demos/figure/limbs';
import { ORIGIN, WORLD_BASIS } from '@core/training/demos/geometry/vectors';

const RIGHT_ARM: Chain = {
  root: ORIGIN,
  basis: WORLD_BASIS,
  sideSign: 1,
  foldSign: 1,
  upperLength: 30,
  lowerLength: 40,
};

function matchPoint(x: number, y: number, z: number) {
  return { x: expect.closeTo(x), y: expect.closeTo(y), z: expect.closeTo(z) };
}

describe('forward kinematics', () => {
  it('folds an elbow forward', () => {
    expect(computeAngleGoal(RIGHT_ARM, { raise: 0, bend: 90 }).end).toEqual(matchPoint(40, -30, 0));
  });

  it('folds a knee backward', () => {
    expect(computeAngleGoal({ ...RIGHT_ARM, foldSign: -1 }, { raise: 0, bend: 90 }).end).toEqual(
      matchPoint(-40, -30, 0),
    );
  });

  it('spreads a left limb to the left', () => {
    expect(computeAngleGoal({ ...RIGHT_ARM, sideSign: -1 }, { raise: 0, spread: 90 }).end).toEqual(
      matchPoint(0, 0, -70),
    );
  });

  it('turns a bent forearm outward with external rotation', () => {
    expect(computeAngleGoal(RIGHT_ARM, { raise: 0, bend: 90, rotation: 90 }).end).toEqual(matchPoint(0, -30, 40));
  });
});

describe('inverse kinematics', () => {
  it('reaches a goal with the middle joint on the side of the pole', () => {
    expect(solveChain(RIGHT_ARM, { end: { x: 0, y: -50, z: 0 }, pole: { x: -1, y: 0, z: 0 } })).toMatchObject({
      middle: matchPoint(-24, -18, 0),
      end: matchPoint(0, -50, 0),
    });
  });

  it('stops short of a goal that is out of reach', () => {
    const goal = computeTargetGoal(RIGHT_ARM, { x: 200, y: 0, z: 0 }, 'natural');
    expect(solveChain(RIGHT_ARM, goal).end).toEqual(matchPoint(70, 0, 0));
  });

  it('recovers the elbow of a pose given as angles', () => {
    const goal = computeAngleGoal(RIGHT_ARM, { raise: 90, bend: 120 });
    expect(solveChain(RIGHT_ARM, goal).middle).toEqual(matchPoint(30, 0, 0));
  });
});
