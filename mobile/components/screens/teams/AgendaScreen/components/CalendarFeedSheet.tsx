import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC, type ReactElement, useState} from 'react';
import {Platform, View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {copyLink} from '@/components/screens/teams/shared/copyLink';
import {createCalendarFeedMutation, getCalendarFeedOptions, revokeCalendarFeedMutation} from '@/generated/@tanstack/react-query.gen';
import {openExternalUrl} from '@/utils/device/openExternalUrl';

// Android has no handler for `webcal:`, so Google Calendar's subscription page takes the address there.
function buildSubscriptionUrl(feedUrl: string): string {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  return Platform.OS === 'android' ? `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}` : webcalUrl;
}

export const CalendarFeedSheet: FC<{onClose(): void}> = ({onClose}) => {
  const query = useQuery({...getCalendarFeedOptions(), meta: {skipPersistence: true}});
  const [isRevoking, setIsRevoking] = useState(false);
  const creation = useMutation(createCalendarFeedMutation());
  const revocation = useMutation({...revokeCalendarFeedMutation(), onSuccess: () => setIsRevoking(false)});

  if (isRevoking) {
    return (
      <ConfirmSheet
        title="Turn off this address?"
        text="Every calendar that uses it stops updating. You can make a new address afterwards."
        confirmLabel="Turn it off"
        isPending={revocation.isPending}
        onConfirm={() => revocation.mutate({})}
        onClose={() => setIsRevoking(false)}
      />
    );
  }

  const renderFeed = ({url}: {url: string | null}): ReactElement => {
    if (!url) return <SubmitButton label="Make my calendar address" isPending={creation.isPending} onPress={() => creation.mutate({})} />;
    return (
      <View className="gap-10">
        <Callout variant="waiting" text="Anyone with the address can see where you and your children will be. Share it with family only." />
        <Button label="Add to my calendar" onPress={() => openExternalUrl(buildSubscriptionUrl(url), 'Copy the address into your calendar app instead')} />
        <Button variant="secondary" icon="link-variant" label="Copy the address" onPress={() => copyLink(url)} />
        <Button variant="quiet" label="Turn off this address" onPress={() => setIsRevoking(true)} />
      </View>
    );
  };

  return (
    <Sheet title="Sync with your calendar" onClose={onClose}>
      <Typography>See this agenda in Apple, Google or Outlook Calendar. They can take a day to refresh, so we still tell you about every change.</Typography>
      <QueryView query={query} skeletonRowCount={1}>{renderFeed}</QueryView>
    </Sheet>
  );
};
