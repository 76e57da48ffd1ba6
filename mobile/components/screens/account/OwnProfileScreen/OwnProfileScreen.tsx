import {ADULT_AGE} from '@repside/contract/people';
import {ROLE_LABELS} from '@repside/contract/roles';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {PersonHero} from '@/components/blocks/PersonHero/PersonHero';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {useAccount, useMember} from '@/hooks/useAccount';
import {type ScreenProps} from '@/routes/defineScreen';
import {formatVenueTime} from '@/utils/displayTime';
import {DetailsCard} from '../DetailsCard/DetailsCard';

export const OwnProfileScreen: FC<ScreenProps<'Profile'>> = ({navigation}) => {
  const member = useMember();
  const email = useAccount()?.email ?? '';
  return (
    <Page
      isHero
      actions={<IconButton icon="cog-outline" label="Settings" tone="white" onPress={() => navigation.navigate('Settings')} />}
      subheader={<PersonHero {...member} caption={`@${member.username}`} badge={ROLE_LABELS[member.role]} />}
      footer={<Button label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />}
    >
      <ScrollArea isRefreshable>
        <DetailsCard person={member}>
          <ListRow icon="email-outline" title={email} subtitle="Sign-in e-mail" />
          <ListRow icon="flag-checkered" title={formatVenueTime(member.createdAt, 'monthYear')} subtitle="Joined Repside" />
        </DetailsCard>
        <Card>
          <RowGroup>
            {member.role === 'trainer' && (
              <ListRow icon="whistle-outline" title="Trainer profile" subtitle="What families see: bio, sports and rate" onPress={() => navigation.navigate('TrainerEditor')} />
            )}
            {member.role !== 'admin' && <ListRow icon="video-outline" title="My videos" subtitle="Your clips and their likes" onPress={() => navigation.navigate('MyVideos')} />}
            <ListRow
              icon="human-male-female-child"
              title="Family"
              subtitle={member.age < ADULT_AGE ? 'Your parents and guardians' : 'Your children and their other guardians'}
              onPress={() => navigation.navigate('Family')}
            />
            <ListRow icon="shield-lock-outline" title="Privacy notice" subtitle="Who sees what, and for how long" onPress={() => navigation.navigate('Privacy')} />
          </RowGroup>
        </Card>
      </ScrollArea>
    </Page>
  );
};
