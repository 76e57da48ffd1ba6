import {buildAppUrl} from '@repside/contract/links';
import {buildJoinPath, formatInviteCode} from '@repside/contract/teams';
import {type FC} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useRuntime} from '@/hooks/useRuntime';
import {shareText} from '@/utils/device/sharing';
import {copyLink} from './copyLink';

const QR_CODE_SIZE = 180;

export const ShareCodeSheet: FC<{teamName: string; code: string; onClose(): void}> = ({teamName, code, onClose}) => {
  const {apiUrl} = useRuntime();
  const url = buildAppUrl(apiUrl, buildJoinPath(code));

  return (
    <Sheet title={`Invite to ${teamName}`} onClose={onClose}>
      <View className="items-center gap-5">
        <View accessible role="img" aria-label="QR code of the invite link" className="rounded-md border border-fill bg-white p-15">
          <QRCode value={url} size={QR_CODE_SIZE} />
        </View>
        <Typography selectable variant="display" maxFontSizeMultiplier={1.2} className="tracking-[4px]">{formatInviteCode(code)}</Typography>
        <Typography tone="muted" className="text-center">Families scan this or enter the code. They see the team once you accept them.</Typography>
      </View>
      <View className="gap-10">
        <Button variant="secondary" icon="link-variant" label="Copy link" onPress={() => copyLink(url)} />
        <Button
          icon="share-variant-outline"
          label="Share invite"
          onPress={() => shareText(`Join ${teamName} on Repside with the code ${formatInviteCode(code)}: ${url}`)}
        />
      </View>
    </Sheet>
  );
};
