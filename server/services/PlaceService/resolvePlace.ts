import {type CityRecord} from '#server/data/cityTable';
import {createFieldError} from '#server/RequestError';
import {buildPlaceKey, splitPlaceWords} from '#server/rules/placeNames';
import {type ServerContext} from '#server/ServerContext';
import {buildCityPlace, buildStatePlace, buildZipPlace, type Place} from './Place';
import {listCitiesByKey, STATE_KEYS} from './placeIndex';

const ZIP_PATTERN = /\b(\d{5})(?:-?\d{4})?\b/g;
/** A state's name has one to three words. */
export const STATE_WORD_COUNTS = [1, 2, 3];
/** A bare city name is unambiguous when that city has this many times the population of its largest namesake. */
const DOMINANCE_RATIO = 10;
const MAX_LISTED_CHOICES = 3;

function findState(words: string[]): string | undefined {
  const code = words.join('');
  const key = buildPlaceKey(words);
  return STATE_KEYS.find(({codeKey, nameKey}) => codeKey === code || nameKey === key)?.state;
}

const listCitiesNamed = (words: string[]): CityRecord[] => listCitiesByKey(buildPlaceKey(words));

function listMatchingCities(words: string[]): CityRecord[] {
  for (const wordCount of STATE_WORD_COUNTS) {
    const state = findState(words.slice(-wordCount));
    const city = state && listCitiesNamed(words.slice(0, -wordCount)).find((candidate) => candidate.state === state);
    if (city) return [city];
  }
  const namesakes = listCitiesNamed(words);
  const [largest, secondLargest] = namesakes;
  return largest && secondLargest && largest.population > DOMINANCE_RATIO * secondLargest.population ? [largest] : namesakes;
}

/** The places that `text` names in full: none if it is unknown, and several if it is an ambiguous city. */
export function listMatchingPlaces({zipTable}: ServerContext, text: string): Place[] {
  // In a pasted address, an earlier five-digit number is the house number.
  const zip = [...text.matchAll(ZIP_PATTERN)].at(-1)?.[1];
  if (zip) {
    const record = zipTable.get(zip);
    return record ? [buildZipPlace(record)] : [];
  }
  const words = splitPlaceWords(text);
  const state = findState(words);
  return state ? [buildStatePlace(state)] : listMatchingCities(words).map(buildCityPlace);
}

export function requirePlace(context: ServerContext, text: string): Place {
  const places = listMatchingPlaces(context, text);
  const [place] = places;
  if (!place) throw createFieldError('place', 'We couldn’t find that place. Try a ZIP code, a city or a state.');
  if (places.length === 1) return place;
  const choices = places.slice(0, MAX_LISTED_CHOICES).map(({label}) => label).join(' or ');
  throw createFieldError('place', `Several places have that name. Add the state, as in ${choices}.`);
}
