import {formatInviteCode} from '@repside/contract/teams';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {regenerateTeamCodeMutation} from '@/generated/@tanstack/react-query.gen';
import {type Team} from '@/generated/types.gen';
import {ShareCodeSheet} from './ShareCodeSheet';

export const InviteCodeRow: FC<{team: Team; code: string}> = ({team, code}) => {
  const [openSheet, setOpenSheet] = useState<'share' | 'regenerate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const regeneration = useMutation({...regenerateTeamCodeMutation(), onSuccess: closeSheet});

  return (
    <View className="flex-row items-center gap-10">
      <View className="flex-1">
        <Typography variant="caption">Invite code</Typography>
        <Typography selectable variant="title" maxFontSizeMultiplier={1.2} className="tracking-[2.5px]">{formatInviteCode(code)}</Typography>
      </View>
      <IconButton icon="refresh" label="Make a new code" className="bg-fill" onPress={() => setOpenSheet('regenerate')} />
      <IconButton icon="share-variant-outline" label="Share the code" className="bg-fill" onPress={() => setOpenSheet('share')} />
      {openSheet === 'share' && <ShareCodeSheet teamName={team.name} code={code} onClose={closeSheet} />}
      {openSheet === 'regenerate' && (
        <ConfirmSheet
          title="Make a new code?"
          text={`${formatInviteCode(code)} stops working at once, with every link and QR code you’ve shared. Players on the roster stay.`}
          confirmLabel="Replace the code"
          isPending={regeneration.isPending}
          onConfirm={() => regeneration.mutate({path: {id: team.id}})}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};
