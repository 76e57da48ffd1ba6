import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {type FC, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState, type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SegmentedTabs} from '@/components/blocks/SegmentedTabs/SegmentedTabs';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listInvitesOptions} from '@/generated/@tanstack/react-query.gen';
import {type InviteItem} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useOpenPath} from '@/hooks/useOpenPath';
import {useSelectedFacility} from '@/hooks/useSelectedFacility';
import {type ScreenProps} from '@/routes/defineScreen';
import {formatElapsedTime} from '@/utils/displayTime';

const DIRECTION_OPTIONS = [{value: 'received', label: 'Received'}, {value: 'sent', label: 'Sent'}] as const;

const STATUS_BADGES = {
  pending: {variant: 'waiting', label: 'Pending'},
  accepted: {variant: 'good', label: 'Accepted'},
  declined: {variant: 'danger', label: 'Declined'},
  expired: {variant: 'neutral', label: 'Expired'},
} as const;

const EMPTY_MESSAGES = {
  received: {title: 'No invites received', text: 'Invitations to a team, a facility or a family will appear here.'},
  sent: {title: 'No invites sent', text: 'Invite someone, and you can follow their answer here.'},
};

/** Replaces `action` with inviting a trainer, once the owner has a facility. */
const OwnerEmptyState: FC<EmptyStateProps> = (props) => {
  const navigation = useNavigation();
  const {facility} = useSelectedFacility();
  if (!facility) return <EmptyState {...props} />;
  return <EmptyState {...props} action={{label: 'Invite trainers', onPress: () => navigation.navigate('FacilityTrainers', {facilityId: facility.id})}} />;
};

export const InvitesScreen: FC<ScreenProps<'Invites'>> = ({navigation}) => {
  const member = useMember();
  const openPath = useOpenPath();
  const query = useQuery(listInvitesOptions());
  const [chosenDirection, setChosenDirection] = useState<InviteItem['direction']>();
  // The server lists the newest pending invitation first.
  const direction = chosenDirection ?? query.data?.[0]?.direction ?? 'received';

  const renderInvites = (allInvites: InviteItem[]): ReactNode => {
    const invites = allInvites.filter((invite) => invite.direction === direction);
    if (invites.length === 0) {
      const action = {label: 'See your teams', onPress: () => navigation.navigate('TeamList')};
      const Empty = member.role === 'facility' ? OwnerEmptyState : EmptyState;
      return <Empty icon="email-fast-outline" {...EMPTY_MESSAGES[direction]} action={action} />;
    }
    return invites.map(({id, title, subtitle, status, path, createdAt}) => (
      <Card key={id} className="flex-row gap-12" onPress={() => openPath(path)}>
        <Avatar name={title} size={40} />
        <View className="flex-1 items-start">
          <View className="flex-row items-baseline gap-10 self-stretch">
            <Typography variant="strong" className="flex-1">{title}</Typography>
            <Typography variant="caption">{formatElapsedTime(createdAt)}</Typography>
          </View>
          <Typography variant="caption" className="self-stretch">{subtitle}</Typography>
          <Badge {...STATUS_BADGES[status]} className="mt-5" />
        </View>
      </Card>
    ));
  };

  return (
    <Page title="Invites" subheader={<SegmentedTabs options={DIRECTION_OPTIONS} value={direction} onChange={setChosenDirection} />}>
      <ScrollArea isRefreshable><QueryView query={query}>{renderInvites}</QueryView></ScrollArea>
    </Page>
  );
};
