import type { CardioTarget } from '../../records/schemas/workout';
import { formatSeconds } from '../formatTraining';

const WARM_UP_SECONDS = 300;

/** A part of a cardio session at one effort, in seconds of active time. */
export interface CardioSegment {
  label: string;
  cue: string;
  isHard: boolean;
  /** True for the faster half of an interval. */
  isWork: boolean;
  startSeconds: number;
  endSeconds: number;
}

type Effort = Pick<CardioSegment, 'label' | 'cue'> & Partial<Pick<CardioSegment, 'isHard' | 'isWork'>>;
type TimedEffort = [effort: Effort, seconds: number];

const EASY: Effort = { label: 'Easy pace', cue: 'Stay slow enough to talk in full sentences.' };
const WARM_UP: Effort = { label: 'Warm up', cue: 'Start gently and let your breathing settle.' };
const COOL_DOWN: Effort = { label: 'Cool down', cue: 'Ease off all the way to the finish.' };
const HARD: Effort = { label: 'Fast', cue: 'Strong and steady: a few words at a time.', isHard: true, isWork: true };
const RECOVER: Effort = { label: 'Recover', cue: 'Slow right down and get your breath back.' };
const RUN: Effort = { label: 'Run', cue: 'A gentle jog is all it takes.', isWork: true };
const WALK: Effort = { label: 'Walk', cue: 'Walk briskly and get your breath back.' };

function listTimedEfforts({ style, interval, durationSeconds }: CardioTarget): TimedEffort[] {
  if (!interval) return [[EASY, durationSeconds]];
  const [work, recovery] = style === 'run_walk' ? [RUN, WALK] : [HARD, RECOVER];
  const repeatSeconds = interval.workSeconds + interval.recoverySeconds;
  // The last repetition's recovery is part of the cool-down.
  const availableSeconds =
    durationSeconds + interval.recoverySeconds - (style === 'run_walk' ? 1 : 2) * WARM_UP_SECONDS;
  const repeatCount = Math.floor(availableSeconds / repeatSeconds);
  if (repeatCount < 1) return [[EASY, durationSeconds]];

  const repetitions = Array.from({ length: 2 * repeatCount - 1 }, (_, index): TimedEffort =>
    index % 2 === 0 ? [work, interval.workSeconds] : [recovery, interval.recoverySeconds],
  );
  const easySeconds = durationSeconds - repeatCount * repeatSeconds + interval.recoverySeconds;
  const warmUpSeconds = Math.ceil(easySeconds / 120) * 60;
  return [[WARM_UP, warmUpSeconds], ...repetitions, [COOL_DOWN, easySeconds - warmUpSeconds]];
}

/** Divides a target's whole duration into segments. An open-ended target has none. */
export function listCardioSegments(target: CardioTarget | null): CardioSegment[] {
  if (!target?.durationSeconds) return [];
  const segments: CardioSegment[] = [];
  for (const [effort, seconds] of listTimedEfforts(target)) {
    const startSeconds = segments.at(-1)?.endSeconds ?? 0;
    segments.push({ isHard: false, isWork: false, ...effort, startSeconds, endSeconds: startSeconds + seconds });
  }
  return segments;
}

export function describeCardioTarget(target: CardioTarget): string {
  if (target.style === 'event') return 'This is what you trained for. Start slower than you want to, and enjoy it.';
  const repeatCount = listCardioSegments(target).filter((segment) => segment.isWork).length;
  if (!target.interval || repeatCount === 0) return EASY.cue;
  const workText = `${repeatCount} × ${formatSeconds(target.interval.workSeconds)}`;
  const recoveryText = formatSeconds(target.interval.recoverySeconds);
  return target.style === 'run_walk'
    ? `Walk to warm up, then run ${workText} with ${recoveryText} of walking between.`
    : `Warm up, then ${workText} fast with ${recoveryText} easy between, and cool down.`;
}
