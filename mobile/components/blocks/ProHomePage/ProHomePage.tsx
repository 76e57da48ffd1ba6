import {useNavigation} from '@react-navigation/native';
import {ROLE_LABELS} from '@repside/contract/roles';
import {type FC, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {type Activity} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {Avatar} from '../Avatar/Avatar';
import {Badge} from '../Badge/Badge';
import {IconButton} from '../IconButton/IconButton';
import {Page} from '../Page/Page';
import {ScrollArea} from '../ScrollArea/ScrollArea';
import {Typography} from '../Typography/Typography';
import {RecentActivityCard} from './components/RecentActivityCard';
import {SportsCarousel, type SportsCarouselProps} from './components/SportsCarousel';

interface ProHomePageProps extends SportsCarouselProps {
  /** A facility's name and logo, in place of the user's. */
  brand?: {name: string; logoUrl: string | null};
  /** Header buttons shown before the bell. */
  actions?: ReactNode;
  /** Undefined while loading. */
  activities: Activity[] | undefined;
}

/** The frame of the trainer's, coach's and facility owner's homes. `children` go between the header and the activity stream. */
export const ProHomePage: FC<PropsWithChildren<ProHomePageProps>> = ({brand, actions, activities, children, ...carousel}) => {
  const navigation = useNavigation();
  const member = useMember();
  const {name, logoUrl} = brand ?? {name: member.name, logoUrl: member.avatarUrl};
  const hasUnread = activities?.some((activity) => !activity.readAt);
  const title = (
    <View className="flex-row items-center gap-10">
      <Avatar name={name} url={logoUrl} size={46} />
      <View className="flex-1">
        <Typography role="heading" variant="figure" tone="white" numberOfLines={2}>{name}</Typography>
        <View className="flex-row flex-wrap items-center gap-x-6">
          <Typography tone="hero-muted" numberOfLines={1}>@{member.username}</Typography>
          <Badge variant="role" label={ROLE_LABELS[member.role]} />
        </View>
      </View>
    </View>
  );
  return (
    <Page
      isHero
      title={title}
      actions={(
        <>
          {actions}
          <IconButton icon={hasUnread ? 'bell-badge' : 'bell-outline'} label="Activity" tone="white" onPress={() => navigation.navigate('Activity')} />
        </>
      )}
      subheader={carousel.sports.length > 0 && <SportsCarousel {...carousel} />}
    >
      <ScrollArea isRefreshable>
        {children}
        {activities && <RecentActivityCard activities={activities} />}
      </ScrollArea>
    </Page>
  );
};
