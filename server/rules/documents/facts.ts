import {uniqBy} from 'es-toolkit';

/** Something that one reading pass found. */
export interface Fact<Value> {
  value: Value;
  /** The OCR confidence of its least certain word. */
  confidence: number;
}

export interface Resolution<Value> {
  /** The distinct values that were read reliably. */
  trustedValues: Value[];
  /** Set when there is one trusted value, and some pass read nothing else for the field. */
  agreedValue: Value | undefined;
}

const TRUSTED_CONFIDENCE = 80;
const CORROBORATED_CONFIDENCE = 30;

/** `passes` holds each pass's facts about one field. A value is trusted if it was read confidently, or by two passes. */
export function resolveField<Value>(passes: Fact<Value>[][], getKey: (value: Value) => unknown = (value) => value): Resolution<Value> {
  const hasSameKey = (a: Value, b: Value): boolean => getKey(a) === getKey(b);
  const countPasses = (value: Value): number =>
    passes.filter((facts) => facts.some((fact) => fact.confidence >= CORROBORATED_CONFIDENCE && hasSameKey(fact.value, value))).length;
  const trustedFacts = passes.flat().filter((fact) => fact.confidence >= TRUSTED_CONFIDENCE || countPasses(fact.value) > 1);
  const trustedValues = uniqBy(trustedFacts.map(({value}) => value), getKey);

  const [value] = trustedValues;
  const isAgreed = value !== undefined && trustedValues.length === 1
    && passes.some((facts) => facts.length > 0 && facts.every((fact) => hasSameKey(fact.value, value)));
  return {trustedValues, agreedValue: isAgreed ? value : undefined};
}
