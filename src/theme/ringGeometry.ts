import { SCORE_PARTS, SCORE_WEIGHTS, type ScorePart } from '@core/score/computeQScore';

export interface RingArc {
  part: ScorePart;
  path: string;
  length: number;
}

function formatPoint(radius: number, turnFraction: number): string {
  const angle = turnFraction * 2 * Math.PI;
  return `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
}

/** Returns the score's three arcs in a 100 × 100 box, clockwise from the top, each sized by its weight. */
export function createRingArcs(radius: number, gapFraction: number, tailGapFraction = gapFraction): RingArc[] {
  let partStart = 0;
  return SCORE_PARTS.map((part) => {
    const startGap = part === 'training' ? tailGapFraction : gapFraction;
    const endGap = part === 'nutrition' ? tailGapFraction : gapFraction;
    const start = partStart + startGap / 2;
    const sweep = SCORE_WEIGHTS[part] - (startGap + endGap) / 2;
    partStart += SCORE_WEIGHTS[part];
    const path = `M ${formatPoint(radius, start)} A ${radius} ${radius} 0 0 1 ${formatPoint(radius, start + sweep)}`;
    return { part, path, length: sweep * 2 * Math.PI * radius };
  });
}

/** The brand mark. Its tail passes through the gap after the nutrition arc. */
export const MARK = {
  arcs: createRingArcs(38, 0.062, 0.125),
  strokeWidth: 11,
  tail: { x1: 62.3, y1: 67, x2: 80.6, y2: 92.1 },
};
