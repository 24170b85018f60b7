import WEIGHT_TABLES from '../../../data/classifier/weights.json';
import { sumValues } from '../../math/statistics';
import type { SafetyTopic } from '../safety/safetyReplies';
import { getLengthFactor, listFeatures } from './listFeatures';
import { splitClauses } from './splitClauses';

export type MessageLabel = SafetyTopic | 'cycle';

export interface WeightTable {
  bias: number;
  /** Comma-separated features by their rounded weight, which is a third of the size of one entry for each feature. */
  features: Partial<Record<string, string>>;
}

/** A part of a message lacks context, so it needs a score this much higher than the whole. */
const EXCERPT_PENALTY = 2;

const weightsByLabel = new Map<MessageLabel, Map<string, number>>();

function getWeights(label: MessageLabel): Map<string, number> {
  const table: WeightTable = WEIGHT_TABLES[label];
  const weights =
    weightsByLabel.get(label) ??
    new Map(
      Object.entries(table.features).flatMap(([weight, features = '']) =>
        features.split(',').map((feature) => [feature, Number(weight)] as const),
      ),
    );
  weightsByLabel.set(label, weights);
  return weights;
}

function scoreFeatures(features: readonly string[], label: MessageLabel): number {
  if (features.length === 0) return -Infinity;
  const weights = getWeights(label);
  const weightSum = sumValues(features.map((feature) => weights.get(feature) ?? 0));
  return WEIGHT_TABLES[label].bias + weightSum * getLengthFactor(features.length);
}

/**
 * Returns a function that scores `text` for a label by logistic regression; a positive score means that the label
 * applies. Each sentence and each two adjacent ones are also scored, so that other text cannot dilute them.
 */
export function createMessageScorer(text: string, intakeNames: readonly string[]): (label: MessageLabel) => number {
  const sentences = splitClauses(text, intakeNames);
  const messageFeatures = listFeatures(sentences.flat());
  const excerptFeatures = sentences
    .flatMap((clauses, index) => [clauses, sentences.slice(index, index + 2).flat()])
    .map(listFeatures);
  return (label) =>
    Math.max(
      scoreFeatures(messageFeatures, label),
      ...excerptFeatures.map((features) => scoreFeatures(features, label) - EXCERPT_PENALTY),
    );
}
