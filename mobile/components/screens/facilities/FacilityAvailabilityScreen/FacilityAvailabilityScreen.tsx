import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {type FC, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {removeFacilityBlockMutation} from '@/generated/@tanstack/react-query.gen';
import {type FacilityBlock, type FacilitySettings} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {CaptionedTitle} from '@/components/blocks/CaptionedTitle/CaptionedTitle';
import {formatTimeSpan} from '../shared/formatSchedule';
import {OpeningHoursList} from '../shared/OpeningHoursList';
import {SettingsGate} from '../shared/SettingsGate';

const AvailabilityPage: FC<{settings: FacilitySettings}> = ({settings}) => {
  const navigation = useNavigation();
  const params = {facilityId: settings.id};
  const hasHours = settings.windows.length > 0;
  const openHours = (): void => navigation.navigate('FacilityHours', params);
  const [blockToRemove, setBlockToRemove] = useState<FacilityBlock>();
  const remove = useMutation({...removeFacilityBlockMutation(), onSettled: () => setBlockToRemove(undefined)});
  const getScope = ({spaceId}: FacilityBlock): string => settings.spaces.find(({id}) => id === spaceId)?.name ?? 'Whole facility';
  const renderBlock = (block: FacilityBlock): ReactNode => (
    <ListRow
      key={block.id}
      icon={block.spaceId ? 'lock-outline' : 'door-closed-lock'}
      title={[getScope(block), block.reason].filter(Boolean).join(' · ')}
      subtitle={formatTimeSpan(block, settings.timeZone)}
      trailing={<TextLink label="Reopen" onPress={() => setBlockToRemove(block)} />}
    />
  );
  return (
    <Page
      title={<CaptionedTitle title="Availability" caption={settings.name} />}
      footer={hasHours
        ? <Button icon="plus" label="Block time" onPress={() => navigation.navigate('BlockTime', params)} />
        : <Button label="Set opening hours" onPress={openHours} />}
    >
      <ScrollArea isRefreshable>
        <Card title="Opening hours" trailing={<TextLink label="Edit hours" onPress={openHours} />} className="gap-6">
          {hasHours ? <OpeningHoursList windows={settings.windows} /> : <Typography tone="muted">Not set yet, so families can’t book here.</Typography>}
        </Card>
        <Card title="Spaces" trailing={<TextLink label="Edit spaces" onPress={() => navigation.navigate('FacilitySpaces', params)} />}>
          {settings.spaces.length > 0
            ? <View className="flex-row flex-wrap gap-5">{settings.spaces.map(({id, name}) => <Badge key={id} variant="tag" label={name} />)}</View>
            : <Typography tone="muted">Add a court, cage or field, so that families can book.</Typography>}
        </Card>
        <Card title="Closures and blocked time">
          {settings.blocks.length > 0
            ? <RowGroup>{settings.blocks.map(renderBlock)}</RowGroup>
            : <Typography tone="muted">Nothing is blocked. Close for a holiday, or keep a space for a league night or repairs.</Typography>}
        </Card>
      </ScrollArea>
      {blockToRemove && (
        <ConfirmSheet
          title="Reopen this time?"
          text={`${getScope(blockToRemove)}: ${formatTimeSpan(blockToRemove, settings.timeZone)}. Families will be able to book it again.`}
          confirmLabel="Reopen"
          isPending={remove.isPending}
          onConfirm={() => remove.mutate({path: {id: settings.id, blockId: blockToRemove.id}})}
          onClose={() => setBlockToRemove(undefined)}
        />
      )}
    </Page>
  );
};

export const FacilityAvailabilityScreen: FC<ScreenProps<'FacilityAvailability'>> = ({route}) => (
  <SettingsGate title="Availability" facilityId={route.params.facilityId}>{(settings) => <AvailabilityPage settings={settings} />}</SettingsGate>
);
