import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {setTeamArchivedMutation} from '@/generated/@tanstack/react-query.gen';
import {type Team} from '@/generated/types.gen';
import {HandoverSheet} from './HandoverSheet';

const ARCHIVE_TEXTS = {
  title: 'Archive this team?',
  text: 'Families are told, its events leave every agenda and its code stops working. Its history stays, and you can restore it.',
  confirmLabel: 'Archive team',
};
const RESTORE_TEXTS = {
  title: 'Restore this team?',
  text: 'Families are told, its events return to their agendas and its code works again.',
  confirmLabel: 'Restore team',
};

export const HeadCoachCard: FC<{team: Team}> = ({team}) => {
  const [openSheet, setOpenSheet] = useState<'handover' | 'archive' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const archiving = useMutation({...setTeamArchivedMutation(), onSuccess: closeSheet});

  return (
    <Card title="Head coach">
      <RowGroup>
        {!team.isArchived && (
          <ListRow icon="account-switch-outline" title="Hand the team over" subtitle="To an assistant coach" onPress={() => setOpenSheet('handover')} />
        )}
        {team.isArchived
          ? <ListRow icon="archive-arrow-up-outline" title="Restore the team" subtitle="For a new season" onPress={() => setOpenSheet('archive')} />
          : <ListRow icon="archive-outline" title="Archive the team" subtitle="When the season is over" onPress={() => setOpenSheet('archive')} />}
      </RowGroup>
      {openSheet === 'handover' && <HandoverSheet teamId={team.id} onClose={closeSheet} />}
      {openSheet === 'archive' && (
        <ConfirmSheet
          {...(team.isArchived ? RESTORE_TEXTS : ARCHIVE_TEXTS)}
          isPending={archiving.isPending}
          onConfirm={() => archiving.mutate({path: {id: team.id}, body: {isArchived: !team.isArchived}})}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
};
