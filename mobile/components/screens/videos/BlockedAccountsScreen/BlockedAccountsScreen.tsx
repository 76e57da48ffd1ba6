import {ROLE_LABELS} from '@repside/contract/roles';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {type FC, type ReactElement} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listBlockedAuthorsOptions, unblockAuthorMutation} from '@/generated/@tanstack/react-query.gen';
import {type VideoAuthor} from '@/generated/types.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {getFeedFilters} from '@/utils/videoCache';

export const BlockedAccountsScreen: FC = () => {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useQuery(listBlockedAuthorsOptions());
  const unblock = useMutation({...unblockAuthorMutation(), onSuccess: () => void queryClient.resetQueries(getFeedFilters())});
  const renderAuthor = ({id, name, role, location, avatarUrl}: VideoAuthor): ReactElement => (
    <ListRow
      key={id}
      leading={<Avatar name={name} url={avatarUrl} />}
      title={name}
      subtitle={`${ROLE_LABELS[role]} · ${location}`}
      trailing={<TextLink label="Unblock" isDisabled={!isOnline || unblock.isPending} onPress={() => unblock.mutate({path: {id}})} />}
    />
  );
  return (
    <Page title="Blocked accounts">
      <ScrollArea isRefreshable>
        <QueryView query={query} skeletonRowCount={2}>
          {(authors) => (authors.length === 0
            ? <EmptyState icon="cancel" title="Nobody is blocked" text="To stop seeing someone’s clips, tap the flag on one of them and choose Block." />
            : (
                <>
                  <Typography tone="muted">You don’t see their clips, and they don’t see yours.</Typography>
                  <Card><RowGroup>{authors.map(renderAuthor)}</RowGroup></Card>
                </>
              ))}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
