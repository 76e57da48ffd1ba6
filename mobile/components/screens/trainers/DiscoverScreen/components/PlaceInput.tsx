import {MAX_PLACE_TEXT_LENGTH} from '@repside/contract/inputs/trainerFilters';
import {type FC, useEffect, useRef} from 'react';
import {TextInput, View} from 'react-native';
import {getInputClasses} from '@/components/blocks/FieldFrame/FieldFrame';
import {Icon} from '@/components/blocks/Icon/Icon';
import {usePalette} from '@/hooks/usePalette';
import {mergeClasses} from '@/utils/mergeClasses';
import {type PlaceSearch} from '../usePlaceSearch';

/** Shows `label` until it is focused, and then the draft. */
export const PlaceInput: FC<{placeSearch: PlaceSearch; label: string}> = ({placeSearch: {area, draft, setDraft, submitDraft}, label}) => {
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const isTyping = draft !== null;
  useEffect(() => {
    if (isTyping) input.current?.focus();
  }, [isTyping]);
  return (
    <View className="flex-1 justify-center">
      <TextInput
        ref={input}
        aria-label="Search by ZIP code, city or state"
        placeholder="ZIP, city or state"
        placeholderTextColor={palette.muted}
        value={draft ?? label}
        maxLength={MAX_PLACE_TEXT_LENGTH}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        onFocus={() => setDraft(draft ?? '')}
        onChangeText={setDraft}
        onSubmitEditing={submitDraft}
        className={mergeClasses(getInputClasses(undefined), 'pl-38')}
      />
      <View pointerEvents="none" className="absolute left-12">
        <Icon name={area.lat === undefined || isTyping ? 'map-marker-outline' : 'crosshairs-gps'} size={20} />
      </View>
    </View>
  );
};
