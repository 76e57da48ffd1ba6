import {uniqBy} from 'es-toolkit';
import {type CityRecord} from '#server/data/cityTable';
import {buildPlaceKey, splitPlaceWords} from '#server/rules/placeNames';
import {type ServerContext} from '#server/ServerContext';
import {buildCityPlace, buildStatePlace, buildZipPlace, type Place} from './Place';
import {listCitiesByKey, listCitiesByPrefix, listZipsByPrefix, STATE_KEYS} from './placeIndex';
import {listMatchingPlaces, STATE_WORD_COUNTS} from './resolvePlace';

export interface PlaceSuggestions {
  /** The number of places that the text names in full. They come first in `places`. */
  matchCount: number;
  places: Place[];
}

const SUGGESTION_COUNT = 8;
/** A city in a launch state ranks as if it had this many times its population. */
const LAUNCH_STATE_WEIGHT = 5;

const listStatesByPrefix = (keyPrefix: string): string[] =>
  STATE_KEYS.filter(({codeKey, nameKey}) => codeKey.startsWith(keyPrefix) || nameKey.startsWith(keyPrefix)).map(({state}) => state);

/** Completes text such as `austin te`, in which the city is whole and the state is not. */
function listCitiesByStatePrefix(words: string[]): CityRecord[] {
  return STATE_WORD_COUNTS.flatMap((wordCount) => {
    const cityKey = buildPlaceKey(words.slice(0, -wordCount));
    const states = listStatesByPrefix(buildPlaceKey(words.slice(-wordCount)));
    return listCitiesByKey(cityKey).filter(({state}) => states.includes(state));
  });
}

function listCompletions({settings}: ServerContext, words: string[]): Place[] {
  const key = buildPlaceKey(words);
  if (!key) return [];
  const getRank = ({state, population}: CityRecord): number => population * (settings.LAUNCH_STATES.includes(state) ? LAUNCH_STATE_WEIGHT : 1);
  const cities = [...listCitiesByStatePrefix(words), ...listCitiesByPrefix(key)].sort((left, right) => getRank(right) - getRank(left));
  return [
    ...listZipsByPrefix(words.at(-1) ?? '').slice(0, SUGGESTION_COUNT).map(buildZipPlace),
    ...listStatesByPrefix(key).map(buildStatePlace),
    ...cities.slice(0, SUGGESTION_COUNT).map(buildCityPlace),
  ];
}

/** Lists every full match of `text`, launch states first, followed by its completions. */
export function suggestPlaces(context: ServerContext, text: string): PlaceSuggestions {
  const getLaunchRank = ({state}: Place): number => (context.settings.LAUNCH_STATES.includes(state) ? 0 : 1);
  const matches = listMatchingPlaces(context, text).toSorted((left, right) => getLaunchRank(left) - getLaunchRank(right));
  const places = uniqBy([...matches, ...listCompletions(context, splitPlaceWords(text))], ({label}) => label);
  return {matchCount: matches.length, places: places.slice(0, Math.max(matches.length, SUGGESTION_COUNT))};
}
