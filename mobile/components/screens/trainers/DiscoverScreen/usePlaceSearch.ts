import {type Coordinates} from '@repside/contract/geo';
import {useQueryClient} from '@tanstack/react-query';
import {openSettings} from 'expo-linking';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {suggestPlacesOptions} from '@/generated/@tanstack/react-query.gen';
import {useDevicePosition} from '@/hooks/useDevicePosition';
import {showToast, type Toast} from '@/utils/toasts';

/** Empty for the profile ZIP. */
export type SearchArea = Partial<Coordinates> & {place?: string};

export interface PlaceSearch {
  area: SearchArea;
  /** The text being typed. Null while results are shown. */
  draft: string | null;
  setDraft(draft: string): void;
  cancelDraft(): void;
  /** Selects the draft's place if it names exactly one. */
  submitDraft(): Promise<void>;
  selectPlace(label: string): void;
  /** Undefined for a child under 13. */
  selectDevicePosition?(): Promise<void>;
}

const NO_POSITION_TOAST: Toast = {
  kind: 'error',
  title: 'Location is off, so we’re using your ZIP code',
  ...Platform.select({web: {text: 'Allow location in your browser’s settings.'}, default: {text: 'Tap to open Settings.', onPress: () => void openSettings()}}),
};

export const buildSuggestionOptions = (text: string): ReturnType<typeof suggestPlacesOptions> =>
  ({...suggestPlacesOptions({query: {text}}), staleTime: Infinity, meta: {skipRefresh: true, skipPersistence: true}});

export function usePlaceSearch(): PlaceSearch {
  const queryClient = useQueryClient();
  const {position, requestPosition} = useDevicePosition();
  const [place, setPlace] = useState<string>();
  const [draft, setDraft] = useState<string | null>(null);

  const cancelDraft = (): void => {
    Keyboard.dismiss();
    setDraft(null);
  };
  const selectPlace = (label: string | undefined): void => {
    setPlace(label);
    cancelDraft();
  };
  return {
    area: place === undefined ? {...position} : {place},
    draft,
    setDraft,
    cancelDraft,
    selectPlace,
    async submitDraft() {
      const text = draft?.trim();
      if (!text) return cancelDraft();
      const options = buildSuggestionOptions(text);
      await queryClient.prefetchQuery(options);
      const suggestions = queryClient.getQueryData(options.queryKey);
      if (suggestions?.matchCount === 1) selectPlace(suggestions.places[0]?.label);
    },
    selectDevicePosition: requestPosition && (async () => {
      selectPlace(undefined);
      if (!await requestPosition()) showToast(NO_POSITION_TOAST);
    }),
  };
}
