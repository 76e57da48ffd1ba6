// Rebuilds server/data/sentenceWeights.json by logistic regression on the sentences in ./sentences. Run with `npx tsx dev/tools/trainSentenceModel.ts`.
import {readFileSync, writeFileSync} from 'node:fs';
import {faker} from '@faker-js/faker/locale/en_US';
import {round, sortBy, sumBy} from 'es-toolkit';
import {resolveServerPath} from '#server/paths';
import {listSentenceFeatures} from '#server/rules/documents/sentenceFeatures';

interface Parameter {
  weight: number;
  squaredGradientSum: number;
  sentenceCount: number;
}

const EPOCH_COUNT = 12;
const LEARNING_RATE = 0.3;
const INITIAL_SQUARED_GRADIENT_SUM = 0.1;
const MIN_SENTENCE_COUNT = 2;
const MIN_STORED_WEIGHT = 0.2;

const parameters = new Map<string, Parameter>();

function countFeature(feature: string): Parameter {
  const parameter = parameters.get(feature) ?? {weight: 0, squaredGradientSum: INITIAL_SQUARED_GRADIENT_SUM, sentenceCount: 0};
  parameters.set(feature, parameter);
  parameter.sentenceCount++;
  return parameter;
}

const readExamples = (name: string, label: number): {features: Parameter[]; label: number}[] =>
  readFileSync(new URL(`sentences/${name}.txt`, import.meta.url), 'utf8').trim().split('\n')
    .map((sentence) => ({features: listSentenceFeatures(sentence).map(countFeature), label}));

/** One step of AdaGrad. */
function updateWeights(features: Parameter[], label: number): void {
  const gradient = 1 / (1 + Math.exp(-sumBy(features, ({weight}) => weight))) - label;
  for (const parameter of features) {
    parameter.squaredGradientSum += gradient ** 2;
    parameter.weight -= (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradientSum);
  }
}

const examples = [...readExamples('routine', 0), ...readExamples('adverse', 1)];
faker.seed(1);
for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
  for (const {features, label} of faker.helpers.shuffle(examples)) {
    updateWeights(features.filter(({sentenceCount}) => sentenceCount >= MIN_SENTENCE_COUNT), label);
  }
}

const entries = sortBy([...parameters], [([feature]) => feature]).filter(([, {weight}]) => Math.abs(weight) >= MIN_STORED_WEIGHT);
const lines = entries.map(([feature, {weight}]) => JSON.stringify([feature, round(weight, 2)]));
writeFileSync(resolveServerPath('data/sentenceWeights.json'), `[\n${lines.join(',\n')}\n]\n`);
