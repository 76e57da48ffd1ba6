import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type DeskOverview} from '@/generated/types.gen';

const QUEUES = [
  {name: 'flagged', screen: 'FlaggedDocuments', icon: 'file-search-outline', title: 'Documents to review', subtitle: 'Approve or reject'},
  {name: 'problems', screen: 'ProblemReports', icon: 'calendar-alert-outline', title: 'Problem reports', subtitle: 'Refund or release'},
  {name: 'refunds', screen: 'OwedRefunds', icon: 'cash-refund', title: 'Failed refunds', subtitle: 'Pay another way'},
  {name: 'videos', screen: 'ReportedVideos', icon: 'video-outline', title: 'Reported videos', subtitle: 'Keep or remove'},
  {name: 'reviews', screen: 'ReportedReviews', icon: 'star-outline', title: 'Reported reviews', subtitle: 'Keep or hide'},
  {name: 'automatic', screen: 'AutomaticApprovals', icon: 'check-decagram-outline', title: 'Automatic approvals', subtitle: 'Confirm or overturn'},
] as const;

export const QueuesCard: FC<Pick<DeskOverview, 'counts'>> = ({counts}) => {
  const navigation = useNavigation();
  return (
    <Card title="Queues">
      <RowGroup>
        {QUEUES.map(({name, screen, ...row}) => (
          <ListRow
            key={name}
            {...row}
            onPress={() => navigation.navigate(screen)}
            trailing={(
              <View className="flex-row items-center gap-5">
                <Typography variant="figure" tone={counts[name] > 0 && name !== 'automatic' ? 'link' : 'muted'}>{counts[name]}</Typography>
                <Icon name="chevron-right" tone="muted" />
              </View>
            )}
          />
        ))}
      </RowGroup>
    </Card>
  );
};
