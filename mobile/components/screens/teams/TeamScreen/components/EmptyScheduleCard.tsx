import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Team} from '@/generated/types.gen';

const IMPORT_SOURCES = 'From TeamSnap, SportsEngine or any CSV';

export const EmptyScheduleCard: FC<{team: Team; canManage: boolean}> = ({team, canManage}) => {
  const {navigate} = useNavigation();
  if (!canManage) return <Card title="Nothing scheduled"><Typography tone="muted">Practices and games will appear here.</Typography></Card>;

  const teamId = team.id;
  const hasEmptyRoster = team.playerCount + team.waitingCount + team.unclaimedCount === 0;
  const openRosterImport = (): void => navigate('TeamImport', {teamId, kind: 'roster'});
  const openScheduleImport = (): void => navigate('TeamImport', {teamId, kind: 'schedule'});
  return (
    <Card title={hasEmptyRoster ? 'Set up your season' : 'Nothing scheduled'}>
      <RowGroup>
        {hasEmptyRoster && <ListRow icon="account-group-outline" title="Import a roster" subtitle={IMPORT_SOURCES} onPress={openRosterImport} />}
        <ListRow icon="calendar-import" title="Import a schedule" subtitle={IMPORT_SOURCES} onPress={openScheduleImport} />
      </RowGroup>
      <Button label="Add an event" onPress={() => navigate('EventEditor', {teamId})} />
    </Card>
  );
};
