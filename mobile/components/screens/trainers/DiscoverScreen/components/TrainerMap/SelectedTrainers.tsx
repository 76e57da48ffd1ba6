import {type FC, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {type TrainerResult} from '@/generated/types.gen';

interface SelectedTrainersProps {
  trainers: TrainerResult[];
  viewportWidth: number;
  renderTrainer(trainer: TrainerResult): ReactElement;
}

const MARGIN = 15;
const GAP = 10;
/** How much of the next card shows, as a hint that the row scrolls. */
const PEEK_WIDTH = 15;
const CONTENT_STYLE = {alignItems: 'flex-end', gap: GAP, paddingHorizontal: MARGIN, paddingBottom: GAP} as const;

/** The cards of the tapped pin. */
export const SelectedTrainers: FC<SelectedTrainersProps> = ({trainers, viewportWidth, renderTrainer}) => {
  const cardWidth = viewportWidth - 2 * MARGIN - (trainers.length > 1 ? PEEK_WIDTH : 0);
  return trainers.length > 0 && (
    <FlatList
      horizontal
      data={trainers}
      renderItem={({item}) => <View className="rounded-[11px] border border-fill" style={{width: cardWidth}}>{renderTrainer(item)}</View>}
      snapToInterval={cardWidth + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
};
