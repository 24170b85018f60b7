import { getLengthFactor } from '@core/coach/classifier/listFeatures';
import { sortItems } from '@core/collections/lists';

const EPOCH_COUNT = 15;
const LEARNING_RATE = 0.15;
/** Damps the first steps of a weight, so that a rare feature does not memorize its few examples. */
const INITIAL_GRADIENT_SUM = 0.05;
const MIN_EXAMPLE_COUNT = 2;

export interface TrainingExample {
  features: readonly string[];
  isPositive: boolean;
  /** How many examples this one counts as. */
  importance: number;
}

interface Parameter {
  weight: number;
  squaredGradientSum: number;
}

export interface FittedModel {
  bias: number;
  weights: Map<string, number>;
}

function createParameter(): Parameter {
  return { weight: 0, squaredGradientSum: INITIAL_GRADIENT_SUM };
}

function applyGradient(parameter: Parameter, gradient: number): void {
  parameter.squaredGradientSum += gradient ** 2;
  parameter.weight -= (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradientSum);
}

/** Fits a logistic regression on `vocabulary` by AdaGrad. `examples` must be shuffled. */
function fitRegression(examples: readonly TrainingExample[], vocabulary: readonly string[]): FittedModel {
  const bias = createParameter();
  const parametersByFeature = new Map(vocabulary.map((feature) => [feature, createParameter()]));
  const rows = examples.map((example) => ({
    ...example,
    parameters: example.features.flatMap((feature) => parametersByFeature.get(feature) ?? []),
    lengthFactor: getLengthFactor(example.features.length),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { parameters, lengthFactor, isPositive, importance } of rows) {
      const score = bias.weight + lengthFactor * parameters.reduce((sum, { weight }) => sum + weight, 0);
      const error = importance * (1 / (1 + Math.exp(-score)) - (isPositive ? 1 : 0));
      applyGradient(bias, error);
      for (const parameter of parameters) applyGradient(parameter, error * lengthFactor);
    }
  }
  const weights = new Map([...parametersByFeature].map(([feature, { weight }]) => [feature, weight]));
  return { bias: bias.weight, weights };
}

/** Fits every repeated feature, keeps the `featureCount` that matter most, and fits those again. */
export function fitWeights(examples: readonly TrainingExample[], featureCount: number): FittedModel {
  const exampleCounts = new Map<string, number>();
  for (const { features } of examples) {
    for (const feature of features) exampleCounts.set(feature, (exampleCounts.get(feature) ?? 0) + 1);
  }
  const vocabulary = [...exampleCounts].filter(([, count]) => count >= MIN_EXAMPLE_COUNT).map(([feature]) => feature);
  const rankedWeights = sortItems(
    fitRegression(examples, vocabulary).weights,
    ([feature, weight]) => Math.abs(weight) * (exampleCounts.get(feature) ?? 0) ** 0.25,
    'descending',
  );
  return fitRegression(
    examples,
    rankedWeights.slice(0, featureCount).map(([feature]) => feature),
  );
}
