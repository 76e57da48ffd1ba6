import {type AnswerFilter, EVENT_KIND_LABELS, formatEventTitle} from '@repside/contract/teamEvents';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {AnswerCounts} from '@/components/screens/teams/shared/AnswerCounts';
import {EventRow} from '@/components/screens/teams/shared/EventRow';
import {HeroTitle} from '@/components/screens/teams/shared/HeroTitle';
import {HouseholdAnswers} from '@/components/screens/teams/shared/HouseholdAnswers';
import {useEventPlayers} from '@/components/screens/teams/shared/useEventPlayers';
import {getTeamEventOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {AnswerList} from './components/AnswerList';
import {CancellationActions} from './components/CancellationActions';
import {EventFactsCard} from './components/EventFactsCard';

export const TeamEventScreen: FC<ScreenProps<'TeamEvent'>> = ({navigation, route}) => {
  const {eventId} = route.params;
  const query = useQuery(getTeamEventOptions({path: {id: eventId}}));
  const [answerFilter, setAnswerFilter] = useState<AnswerFilter>('all');
  const playersQuery = useEventPlayers(eventId, answerFilter);
  if (!query.data || isAccessDenied(query.error)) return <LoadingPage title="Event" query={query} />;

  const {event, teamName, canManage, canTakeAttendance, tournament, games, playerCount} = query.data;
  const {teamId} = event;
  const canEdit = canManage && !event.isCancelled;
  const editButton = <IconButton icon="pencil-outline" label="Edit event" tone="white" onPress={() => navigation.navigate('EventEditor', {teamId, eventId})} />;
  const addGameLink = <TextLink label="Add a game" onPress={() => navigation.navigate('EventEditor', {teamId, tournamentId: eventId})} />;

  return (
    <Page
      isHero
      title={<HeroTitle title={formatEventTitle(event)} subtitle={teamName} badge={EVENT_KIND_LABELS[event.kind]} />}
      actions={canEdit && editButton}
      footer={canTakeAttendance && <Button label="Take attendance" onPress={() => navigation.navigate('Attendance', {eventId})} />}
    >
      <ScrollArea isRefreshable>
        {event.isCancelled && <Callout variant="danger" text="This event is cancelled." />}
        <EventFactsCard event={event} tournament={tournament} />
        {event.kind === 'tournament' && (
          <Card title="Games" trailing={canEdit && addGameLink}>
            {games.length > 0
              ? <RowGroup>{games.map((game) => <EventRow key={game.id} event={game} />)}</RowGroup>
              : <Typography tone="muted">Games will appear here once the bracket is out.</Typography>}
          </Card>
        )}
        {!event.isCancelled && playerCount > 0 && (
          <>
            <Card title="Who’s going">
              <AnswerCounts event={event} canRemind={canManage} />
              <HouseholdAnswers event={event} />
            </Card>
            <AnswerList detail={query.data} query={playersQuery} filter={answerFilter} onChangeFilter={setAnswerFilter} />
          </>
        )}
        {canManage && <CancellationActions event={event} onDeleted={() => navigation.popTo('Team', {teamId, section: 'events'})} />}
      </ScrollArea>
    </Page>
  );
};
