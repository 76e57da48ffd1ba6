import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {type Activity} from '@/generated/types.gen';
import {ActivityRow} from '../../ActivityRow/ActivityRow';
import {Card} from '../../Card/Card';
import {RowGroup} from '../../RowGroup/RowGroup';
import {TextLink} from '../../TextLink/TextLink';
import {Typography} from '../../Typography/Typography';

export const RecentActivityCard: FC<{activities: Activity[]}> = ({activities}) => {
  const navigation = useNavigation();
  if (activities.length === 0) return <Card title="Recent activity"><Typography tone="muted">Updates will appear here as they happen.</Typography></Card>;
  return (
    <Card title="Recent activity" trailing={<TextLink label="See all" onPress={() => navigation.navigate('Activity')} />}>
      <RowGroup>{activities.map((activity) => <ActivityRow key={activity.id} activity={activity} />)}</RowGroup>
    </Card>
  );
};
