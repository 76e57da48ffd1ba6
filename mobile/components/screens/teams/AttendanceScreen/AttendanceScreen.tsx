import {formatEventStart, formatEventTitle} from '@repside/contract/teamEvents';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC, useEffect, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {DiscardGuard} from '@/components/blocks/DiscardGuard/DiscardGuard';
import {LoadingPage} from '@/components/blocks/LoadingPage/LoadingPage';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {ShowMoreButton} from '@/components/screens/teams/shared/ShowMoreButton';
import {useEventPlayers} from '@/components/screens/teams/shared/useEventPlayers';
import {getTeamEventOptions, recordTeamAttendanceMutation} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {getDeviceTimeZone} from '@/utils/displayTime';
import {isAccessDenied} from '@/utils/requestErrors';
import {showToast} from '@/utils/toasts';
import {AttendanceRow} from './components/AttendanceRow';

export const AttendanceScreen: FC<ScreenProps<'Attendance'>> = ({navigation, route}) => {
  const {eventId} = route.params;
  const query = useQuery(getTeamEventOptions({path: {id: eventId}}));
  const playersQuery = useEventPlayers(eventId, 'all');
  const {hasNextPage, isFetching, isError, fetchNextPage} = playersQuery;
  // Attendance is saved for the whole roster, so every page is loaded.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  const [edits, setEdits] = useState<Record<string, boolean>>({});
  const saving = useMutation({
    ...recordTeamAttendanceMutation(),
    onSuccess() {
      showToast({kind: 'success', title: 'Attendance saved'});
      navigation.popTo('TeamEvent', {eventId});
    },
  });
  if (!query.data || isAccessDenied(query.error)) return <LoadingPage title="Attendance" query={query} />;
  if (!playersQuery.data) return <LoadingPage title="Attendance" query={playersQuery} />;

  const {event} = query.data;
  const players = playersQuery.data.map((player) => ({...player, isPresent: edits[player.id] ?? player.isPresent ?? player.answer === 'going'}));
  const presentCount = players.filter(({isPresent}) => isPresent).length;
  const saveAttendance = (): void => saving.mutate({path: {id: eventId}, body: {entries: players.map(({id, isPresent}) => ({memberId: id, isPresent}))}});
  const markAllPresent = (): void => setEdits(Object.fromEntries(players.map(({id}) => [id, true])));

  return (
    <Page
      leading="close"
      title="Attendance"
      footer={<SubmitButton label={`Save · ${presentCount} of ${players.length} here`} isDisabled={hasNextPage} isPending={saving.isPending} onPress={saveAttendance} />}
    >
      <ScrollArea>
        <Card title={formatEventTitle(event)} trailing={<TextLink label="All here" onPress={markAllPresent} />}>
          <Typography variant="caption" className="-mt-5">{formatEventStart(event, getDeviceTimeZone())}</Typography>
          <RowGroup>
            {players.map((player) => <AttendanceRow key={player.id} player={player} onToggle={() => setEdits({...edits, [player.id]: !player.isPresent})} />)}
          </RowGroup>
        </Card>
        <ShowMoreButton query={playersQuery} />
      </ScrollArea>
      <DiscardGuard hasUnsavedChanges={Object.keys(edits).length > 0 && (saving.isIdle || saving.isError)} />
    </Page>
  );
};
