import {useIsFocused} from '@react-navigation/native';
import {useInfiniteQuery, useMutation} from '@tanstack/react-query';
import {type FC, type ReactElement, useEffect, useState} from 'react';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {PagedList} from '@/components/blocks/PagedList/PagedList';
import {deleteAnnouncementMutation, listAnnouncementsInfiniteOptions, markAnnouncementsSeenMutation} from '@/generated/@tanstack/react-query.gen';
import {type Team, type TeamAnnouncement} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {AnnouncementCard} from './AnnouncementCard';
import {ReadersSheet} from './ReadersSheet';

export const NewsSection: FC<{team: Team; canManage: boolean}> = ({team, canManage}) => {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({...listAnnouncementsInfiniteOptions({path: {id: team.id}}), ...CURSOR_PAGING});
  const [openSheet, setOpenSheet] = useState<{kind: 'readers' | 'delete'; announcementId: string} | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deletion = useMutation({...deleteAnnouncementMutation(), onSuccess: closeSheet});
  const {mutate: markSeen} = useMutation({...markAnnouncementsSeenMutation(), meta: {skipErrorToast: true, skipRefresh: true}});

  const pages = query.data?.pages;
  useEffect(() => {
    if (!isFocused) return;
    for (const {items} of pages ?? []) {
      const announcementIds = items.filter(({isUnread}) => isUnread).map(({id}) => id);
      if (announcementIds.length > 0) markSeen({path: {id: team.id}, body: {announcementIds}});
    }
  }, [isFocused, pages, team.id, markSeen]);

  const renderAnnouncement = (announcement: TeamAnnouncement): ReactElement => (
    <AnnouncementCard
      announcement={announcement}
      playerCount={team.playerCount}
      canManage={canManage}
      onShowReaders={() => setOpenSheet({kind: 'readers', announcementId: announcement.id})}
      onDelete={() => setOpenSheet({kind: 'delete', announcementId: announcement.id})}
    />
  );
  const emptyText = canManage ? 'Post once, and every player and guardian gets it by push and e-mail.' : 'Announcements from the coaches will appear here.';

  return (
    <>
      <PagedList query={query} renderItem={renderAnnouncement} empty={{icon: 'bullhorn-outline', title: 'No news yet', text: emptyText}} />
      {openSheet?.kind === 'readers' && <ReadersSheet announcementId={openSheet.announcementId} onClose={closeSheet} />}
      {openSheet?.kind === 'delete' && (
        <ConfirmSheet
          title="Delete this announcement?"
          text="It leaves the team’s news. Notices and e-mails that were already sent can’t be recalled."
          confirmLabel="Delete announcement"
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate({path: {id: openSheet.announcementId}})}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
