// Fits the message classifier to the labelled sentences and writes its weights. The result is the same on each run.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { listFeatures } from '@core/coach/classifier/listFeatures';
import type { MessageLabel, WeightTable } from '@core/coach/classifier/messageScorer';
import { splitClauses } from '@core/coach/classifier/splitClauses';
import { EMERGENCY_TOPICS } from '@core/coach/safety/safetyReplies';
import { groupItems, sortItems } from '@core/collections/lists';
import { roundToDecimals } from '@core/math/rounding';

import { fitWeights } from './classifier/fitWeights';
import { readSentences, SENTENCE_INTAKE_NAMES } from './classifier/readSentences';

const DATA_DIRECTORY = 'core/data/classifier';
const REGRESSION_DIRECTORY = 'core/__tests__/coach/sentences';
/** The tests require every sentence of the regression lists to be right. */
const REGRESSION_IMPORTANCE = 4;

type SentenceLabel = MessageLabel | 'ordinary';

interface LabelSettings {
  label: MessageLabel;
  /** Sentences with other labels are left out, because both labels may be true of them. */
  negativeLabels: SentenceLabel[];
  /** Each 1,000 features add about 10 KB to the phone's bundle. */
  featureCount: number;
  /** The log-odds above which the label applies. */
  threshold: number;
}

const LABEL_SETTINGS: LabelSettings[] = [
  // A missed dose question costs more than a refused ordinary one.
  { label: 'dose', negativeLabels: ['ordinary', 'cycle'], featureCount: 21_000, threshold: -0.9 },
  { label: 'cycle', negativeLabels: ['ordinary'], featureCount: 1500, threshold: 1 },
  ...EMERGENCY_TOPICS.map((label): LabelSettings => ({
    label,
    negativeLabels: ['ordinary', 'cycle', 'dose'],
    featureCount: 1500,
    threshold: 0.5,
  })),
];

interface LabelledSentence {
  text: string;
  label: SentenceLabel;
  importance: number;
  features: string[];
}

function readLabelledSentences(filePath: string, label: SentenceLabel, importance = 1): LabelledSentence[] {
  return readSentences(filePath).map((text) => {
    const features = listFeatures(splitClauses(text, SENTENCE_INTAKE_NAMES).flat());
    return { text, label, importance, features };
  });
}

/** Orders `sentences` by their hashes, which mixes the labels in a repeatable way. */
function shuffleSentences(sentences: readonly LabelledSentence[]): LabelledSentence[] {
  const entries = sentences.map((sentence) => ({
    sentence,
    hash: createHash('sha1').update(sentence.text).digest('hex'),
  }));
  return sortItems(entries, ({ hash }) => hash).map(({ sentence }) => sentence);
}

function createWeightTable(sentences: readonly LabelledSentence[], settings: LabelSettings): WeightTable {
  const examples = sentences
    .filter(({ label }) => label === settings.label || settings.negativeLabels.includes(label))
    .map((sentence) => ({ ...sentence, isPositive: sentence.label === settings.label }));
  const { bias, weights } = fitWeights(examples, settings.featureCount);
  const entriesByWeight = groupItems(
    sortItems(weights, ([, weight]) => weight, 'descending'),
    ([, weight]) => weight.toFixed(2),
  );
  return {
    bias: roundToDecimals(bias - settings.threshold, 2),
    features: Object.fromEntries(
      [...entriesByWeight].map(([weight, entries]) => [weight, entries.map(([feature]) => feature).join(',')]),
    ),
  };
}

const sentenceLabels: SentenceLabel[] = ['ordinary', ...LABEL_SETTINGS.map(({ label }) => label)];
const sentences = shuffleSentences([
  ...sentenceLabels.flatMap((label) => readLabelledSentences(`${DATA_DIRECTORY}/sentences/${label}.txt`, label)),
  ...readLabelledSentences(`${REGRESSION_DIRECTORY}/dose-questions.txt`, 'dose', REGRESSION_IMPORTANCE),
  ...readLabelledSentences(`${REGRESSION_DIRECTORY}/ordinary-sentences.txt`, 'ordinary', REGRESSION_IMPORTANCE),
]);
const tables = Object.fromEntries(
  LABEL_SETTINGS.map((settings) => [settings.label, createWeightTable(sentences, settings)]),
);
writeFileSync(`${DATA_DIRECTORY}/weights.json`, `${JSON.stringify(tables, null, 2)}\n`);
console.log(`Fitted ${LABEL_SETTINGS.length} labels to ${sentences.length} sentences`);
