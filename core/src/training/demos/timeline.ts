import type { Playback } from './demoDefinition';
import { solveSkeleton } from './figure/skeleton';
import type { Keyframe, Skeleton } from './figure/skeleton';

export interface Timeline {
  /** For `loop` and `cycle`, the last keyframe repeats the first. */
  keyframes: Keyframe[];
  playback: Playback;
  /** The fixed distance between the hands, or null if they move independently. */
  gripWidth: number | null;
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
function easeBetween(value: number, start: number, end: number): number {
  'worklet';
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** Maps `progress` through one cycle, from 0 to 1, to a fractional keyframe index. */
export function computeKeyframePosition({ keyframes, playback }: Timeline, progress: number): number {
  'worklet';
  const lastIndex = keyframes.length - 1;
  // A frame's timestamp can precede the animation's start, which makes `progress` slightly negative.
  const linearPosition = Math.max(0, progress) * lastIndex;
  switch (playback) {
    case 'reverse':
      return lastIndex * (easeBetween(progress, 0.03, 0.47) - easeBetween(progress, 0.53, 0.97));
    case 'hold':
      return lastIndex * (easeBetween(progress, 0.02, 0.22) - easeBetween(progress, 0.82, 0.98));
    case 'restart':
      return lastIndex * easeBetween(progress, 0.1, 0.82);
    case 'loop':
      return Math.floor(linearPosition) + easeBetween(linearPosition % 1, 0, 1);
    case 'cycle':
      return linearPosition;
  }
}

/** Solves the figure at `position`, a fractional keyframe index. */
export function sampleTimeline({ keyframes, gripWidth }: Timeline, position: number): Skeleton {
  'worklet';
  const from = keyframes[Math.floor(position)];
  const to = keyframes[Math.ceil(position)];
  if (!from || !to) throw new RangeError(`position ${position} is outside the ${keyframes.length} keyframes`);
  return solveSkeleton(from, to, position % 1, gripWidth);
}
