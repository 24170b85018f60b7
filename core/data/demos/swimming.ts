import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { accentuateParts, createTubing } from '../../src/training/demos/equipment/scenery';
import type { ArmPose, LegPose, Pose } from '../../src/training/demos/figure/pose';
import { createRevolution } from './parts/createRevolution';

export function createSwimDemos(): DemoDefinitions {
  const surface = Array.from({ length: 31 }, (_, index) => ({
    x: -120 + 8 * index,
    y: 58 + 2 * Math.sin(index * 1.3),
  }));
  const inWater: Partial<DemoDefinition> = {
    durationMs: 2200,
    scenery: [-26, 26].map((z) =>
      accentuateParts(
        createTubing(
          surface.map((point) => ({ ...point, z })),
          1.4,
        ),
      ),
    ),
  };
  const getFlutterKick = (angle: number): LegPose => ({
    raise: 5 + 11 * Math.sin(3 * angle),
    bend: 14 + 10 * Math.cos(3 * angle),
    flex: 60,
  });
  const getCrawlArm = (angle: number): ArmPose => {
    const isPulling = Math.sin(angle) >= 0;
    return {
      forward: (isPulling ? 46 : 18) * Math.sin(angle),
      up: 58 * Math.cos(angle),
      out: isPulling ? 18 : 18 - 22 * Math.sin(angle),
      pole: 'back',
    };
  };
  const getBackstrokeArm = (angle: number): ArmPose => {
    const isRecovering = Math.sin(angle) >= 0;
    return {
      forward: (isRecovering ? 61 : 18) * Math.sin(angle),
      up: -61 * Math.cos(angle),
      out: isRecovering ? 20 : 20 - 36 * Math.sin(angle),
      pole: 'out',
    };
  };
  const glide: Pose = { x: 0, y: 50, lean: 88, arms: { raise: 176, spread: -8 }, legs: { raise: 0, flex: 60 } };
  return {
    'swim-freestyle': { ...createRevolution({ x: 0, y: 50, lean: 87 }, getCrawlArm, getFlutterKick), ...inWater },
    'swim-backstroke': {
      ...createRevolution({ x: 0, y: 50, lean: -85 }, getBackstrokeArm, getFlutterKick),
      ...inWater,
      stillIndex: 4,
    },
    'swim-breaststroke': {
      ...inWater,
      view: 'above',
      playback: 'loop',
      poses: [
        glide,
        {
          ...glide,
          y: 46,
          lean: 72,
          nod: -25,
          arms: { forward: 26, up: 22, out: 44, pole: 'up' },
          legs: { raise: -6, bend: 25, flex: 50 },
        },
        {
          ...glide,
          y: 44,
          lean: 66,
          nod: -25,
          arms: { forward: 24, up: 12, out: 6 },
          legs: { raise: 22, spread: 14, bend: 120, rotation: -18 },
        },
        {
          ...glide,
          lean: 84,
          arms: { raise: 165, bend: 16, spread: -8 },
          legs: { raise: 14, spread: 24, bend: 36, rotation: -25 },
        },
      ],
    },
  };
}
