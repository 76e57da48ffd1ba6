import {ANSWER_FILTERS, type AnswerFilter, RSVP_LABELS} from '@repside/contract/teamEvents';
import {type FC, type ReactElement, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ChipCarousel} from '@/components/blocks/ChipCarousel/ChipCarousel';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {AnswerButtons} from '@/components/screens/teams/shared/AnswerButtons';
import {ShowMoreButton} from '@/components/screens/teams/shared/ShowMoreButton';
import {joinDetails} from '@/components/screens/teams/shared/teamText';
import {type EventPlayersQuery} from '@/components/screens/teams/shared/useEventPlayers';
import {type TeamEventDetail, type TeamEventPlayer} from '@/generated/types.gen';

const FILTER_LABELS = {all: 'All', ...RSVP_LABELS, noReply: 'No reply'};
const BADGE_VARIANTS = {going: 'good', maybe: 'waiting', out: 'danger'} as const;

interface AnswerListProps {
  detail: TeamEventDetail;
  query: EventPlayersQuery;
  filter: AnswerFilter;
  onChangeFilter(filter: AnswerFilter): void;
}

const describePlayer = ({jerseyNumber, isPresent}: TeamEventPlayer): string =>
  joinDetails(jerseyNumber && `#${jerseyNumber}`, isPresent !== null && (isPresent ? 'Present' : 'Absent'));

export const AnswerList: FC<AnswerListProps> = ({detail: {event, canManage}, query, filter, onChangeFilter}) => {
  const [selectedPlayer, setSelectedPlayer] = useState<TeamEventPlayer | null>(null);
  const closeSheet = (): void => setSelectedPlayer(null);
  const options = ANSWER_FILTERS.filter((option) => option === 'all' || option === filter || event.counts[option] > 0);

  const renderPlayer = (player: TeamEventPlayer): ReactElement => (
    <ListRow
      key={player.id}
      className="py-6"
      leading={<Avatar name={player.name} url={player.avatarUrl} size={36} shape="circle" />}
      title={player.name}
      subtitle={describePlayer(player)}
      trailing={player.answer ? <Badge variant={BADGE_VARIANTS[player.answer]} label={RSVP_LABELS[player.answer]} /> : <Badge label="No reply" />}
      onPress={canManage && event.isOpen ? () => setSelectedPlayer(player) : undefined}
    />
  );

  return (
    <>
      <ChipCarousel>
        {options.map((option) => <Chip key={option} label={FILTER_LABELS[option]} isSelected={option === filter} onPress={() => onChangeFilter(option)} />)}
      </ChipCarousel>
      <QueryView query={query}>
        {(players) => (
          <Card>{players.length > 0 ? <RowGroup>{players.map(renderPlayer)}</RowGroup> : <Typography tone="muted">Nobody is on this list.</Typography>}</Card>
        )}
      </QueryView>
      <ShowMoreButton query={query} />
      {selectedPlayer && (
        <Sheet title={`Answer for ${selectedPlayer.name}`} onClose={closeSheet}>
          <Typography tone="muted">For when a family tells you in person. They can still change it.</Typography>
          <AnswerButtons eventId={event.id} memberId={selectedPlayer.id} name={selectedPlayer.name} answer={selectedPlayer.answer} onAnswered={closeSheet} />
        </Sheet>
      )}
    </>
  );
};
