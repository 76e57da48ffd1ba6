import {getFirstName} from '@repside/contract/people';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {PersonHero} from '@/components/blocks/PersonHero/PersonHero';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {DataDownloadRow} from '@/components/screens/account/DataDownloadRow/DataDownloadRow';
import {DetailsCard} from '@/components/screens/account/DetailsCard/DetailsCard';
import {getChildOptions} from '@/generated/@tanstack/react-query.gen';
import {exportChildData} from '@/generated/sdk.gen';
import {useAccount, useMember} from '@/hooks/useAccount';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {ComingUpCard} from '../ComingUpCard/ComingUpCard';
import {GuardianInviteCard} from '../GuardianInviteCard/GuardianInviteCard';
import {ConsentCard} from './components/ConsentCard';
import {GuardiansCard} from './components/GuardiansCard';
import {SignInCard} from './components/SignInCard';

export const ChildScreen: FC<ScreenProps<'Child'>> = ({navigation, route}) => {
  const {childId} = route.params;
  const isActive = useAccount()?.status === 'active';
  const hasAgenda = useMember().role !== 'admin' && isActive;
  const query = useQuery(getChildOptions({path: {id: childId}}));
  const header = isAccessDenied(query.error) ? undefined : query.data;
  const editButton = <IconButton icon="pencil-outline" label="Edit profile" tone="white" onPress={() => navigation.navigate('EditChild', {childId})} />;
  return (
    <Page
      isHero
      actions={isActive && header?.isDependent && header.removalAt === null && editButton}
      subheader={header && <PersonHero {...header} caption={header.username ? `@${header.username}` : 'Managed by you'} badge={`Age ${header.age}`} />}
      footer={header?.canGiveConsent && <Button label="Give consent" onPress={() => navigation.navigate('GiveConsent', {childId})} />}
    >
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {(child) => (
            <>
              <ConsentCard child={child} />
              {hasAgenda && <ComingUpCard childIds={[childId]} />}
              {isActive && child.username === null && child.removalAt === null && <SignInCard child={child} />}
              <GuardiansCard child={child} canInvite={isActive && child.removalAt === null} />
              {isActive && child.invites.map((invite) => <GuardianInviteCard key={invite.id} invite={invite} />)}
              <DetailsCard person={child}>
                {child.isDependent && (
                  <DataDownloadRow title={`Download ${getFirstName(child.name)}’s data`} fetchData={() => exportChildData({path: {id: childId}})} />
                )}
              </DetailsCard>
              {child.isDependent
                ? <Button variant="quiet" label={`Delete ${getFirstName(child.name)}’s account`} onPress={() => navigation.navigate('DeleteChild', {childId})} />
                : <Callout text={`${getFirstName(child.name)} edits, downloads and deletes their own account, in their Settings.`} />}
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
