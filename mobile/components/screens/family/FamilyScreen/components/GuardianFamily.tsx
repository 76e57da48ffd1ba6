import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {type QuickAction, QuickActions} from '@/components/blocks/QuickActions/QuickActions';
import {ComingUpCard} from '@/components/screens/family/ComingUpCard/ComingUpCard';
import {type ChildSummary} from '@/generated/types.gen';
import {useAccount} from '@/hooks/useAccount';
import {getAccess} from '@/routes/defineScreen';
import {ChildCard} from './ChildCard';

export const GuardianFamily: FC<{athletes: ChildSummary[]}> = ({athletes}) => {
  const navigation = useNavigation();
  const access = getAccess(useAccount());
  const hasDiscoverTab = access === 'athlete' || access === 'parent';
  const canActForChildren = access !== 'waitlisted' && access !== 'admin' && athletes.some(({removalAt}) => removalAt === null);
  const actions: QuickAction[] = [
    {icon: 'magnify', label: 'Trainers', onPress: () => (hasDiscoverTab ? navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true}) : navigation.navigate('FindTrainer'))},
    {icon: 'account-group-outline', label: 'Teams', onPress: () => navigation.navigate('TeamList')},
    {icon: 'video-outline', label: 'Videos', onPress: () => navigation.navigate('MyVideos')},
  ];
  return (
    <>
      {athletes.length === 0 && (
        <EmptyState icon="human-male-female-child" title="No children yet" text="Add a child to book, pay and join teams for them. They don’t need an e-mail or a phone." />
      )}
      {athletes.map((child) => <ChildCard key={child.id} child={child} />)}
      {canActForChildren && (
        <>
          <QuickActions actions={actions} />
          <ComingUpCard childIds={athletes.map(({id}) => id)} />
        </>
      )}
      <Callout title="Does your child have their own account?" text="Don’t add them here. They send you a link from their app." />
    </>
  );
};
