import {type Coordinates} from '@repside/contract/geo';
import {type CityRecord} from '#server/data/cityTable';
import {STATE_NAMES} from '#server/data/stateNames';
import {type ZipRecord} from '#server/data/zipTable';
import {type ServerContext} from '#server/ServerContext';

export interface Place {
  /** Shown to users. Searching for it resolves to this place again. */
  label: string;
  state: string;
  /** Null for a whole state. */
  centre: Coordinates | null;
}

const getStateName = (state: string): string => STATE_NAMES[state] ?? state;

export const buildZipPlace = ({zip, city, state, lat, lng}: ZipRecord): Place => ({label: `${city}, ${state} ${zip}`, state, centre: {lat, lng}});

export const buildCityPlace = ({name, state, lat, lng}: CityRecord): Place => ({label: `${name}, ${state}`, state, centre: {lat, lng}});

export const buildStatePlace = (state: string): Place => ({label: getStateName(state), state, centre: null});

export const buildPlaceView = ({settings}: ServerContext, place: Place): Place & {stateName: string; isLaunched: boolean} =>
  ({stateName: getStateName(place.state), isLaunched: settings.LAUNCH_STATES.includes(place.state), ...place});
