import {RSVP_ANSWERS, RSVP_LABELS} from '@repside/contract/teamEvents';
import {sortBy} from 'es-toolkit';
import {type FC, useState} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {AnswerButtons} from '@/components/screens/teams/shared/AnswerButtons';
import {AnswerCounts} from '@/components/screens/teams/shared/AnswerCounts';
import {HouseholdAnswers} from '@/components/screens/teams/shared/HouseholdAnswers';
import {joinDetails} from '@/components/screens/teams/shared/teamText';
import {type TeamEventDetail, type TeamEventPlayer} from '@/generated/types.gen';

const ANSWER_ORDER = [...RSVP_ANSWERS, null];
const BADGE_VARIANTS = {going: 'good', maybe: 'waiting', out: 'danger'} as const;

const describePlayer = ({jerseyNumber, isPresent}: TeamEventPlayer): string =>
  joinDetails(jerseyNumber && `#${jerseyNumber}`, isPresent !== null && (isPresent ? 'Present' : 'Absent'));

export const AnswersCard: FC<{detail: TeamEventDetail}> = ({detail: {event, players, canManage}}) => {
  const [selectedPlayer, setSelectedPlayer] = useState<TeamEventPlayer | null>(null);
  const closeSheet = (): void => setSelectedPlayer(null);
  return (
    <>
      <Card title="Who’s going">
        <AnswerCounts event={event} canRemind={canManage} />
        <HouseholdAnswers event={event} />
      </Card>
      <Card>
        <RowGroup>
          {sortBy(players, [({answer}) => ANSWER_ORDER.indexOf(answer)]).map((player) => (
            <ListRow
              key={player.id}
              className="py-6"
              leading={<Avatar name={player.name} url={player.avatarUrl} size={36} shape="circle" />}
              title={player.name}
              subtitle={describePlayer(player)}
              trailing={player.answer ? <Badge variant={BADGE_VARIANTS[player.answer]} label={RSVP_LABELS[player.answer]} /> : <Badge label="No reply" />}
              onPress={canManage && event.isOpen ? () => setSelectedPlayer(player) : undefined}
            />
          ))}
        </RowGroup>
      </Card>
      {selectedPlayer && (
        <Sheet title={`Answer for ${selectedPlayer.name}`} onClose={closeSheet}>
          <Typography tone="muted">For when a family tells you in person. They can still change it.</Typography>
          <AnswerButtons eventId={event.id} memberId={selectedPlayer.id} name={selectedPlayer.name} answer={selectedPlayer.answer} onAnswered={closeSheet} />
        </Sheet>
      )}
    </>
  );
};
