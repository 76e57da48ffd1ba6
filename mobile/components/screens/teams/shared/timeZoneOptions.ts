import {VENUE_TIME_ZONE_LABELS, VENUE_TIME_ZONES} from '@repside/contract/teams';

export const TIME_ZONE_OPTIONS = VENUE_TIME_ZONES.map((value) => ({value, label: `${VENUE_TIME_ZONE_LABELS[value]} time`}));
