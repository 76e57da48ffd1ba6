import {type FC} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Logo} from '@/components/blocks/Logo/Logo';
import {Page} from '@/components/blocks/Page/Page';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {useSignOut} from '@/hooks/useSignOut';

export const WaitingForParentScreen: FC = () => {
  const signOut = useSignOut();
  return (
    <Page leading="none" title={<Logo />}>
      <ScrollArea isRefreshable className="justify-center">
        <EmptyState
          icon="account-child-outline"
          title="Waiting for parent"
          text="A parent or guardian has to say yes before you can use Repside."
          action={{label: 'Sign out', onPress: signOut}}
        />
      </ScrollArea>
    </Page>
  );
};
