import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {type FC, type ReactNode, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {removeFacilityBlockMutation} from '@/generated/@tanstack/react-query.gen';
import {type FacilityBlock, type FacilitySettings} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {FacilityPageTitle} from '../shared/FacilityPageTitle';
import {formatTimeSpan} from '../shared/formatSchedule';
import {SettingsGate} from '../shared/SettingsGate';

const BlocksPage: FC<{settings: FacilitySettings}> = ({settings}) => {
  const navigation = useNavigation();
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
      title={<FacilityPageTitle title="Closures and blocks" facility={settings} />}
      footer={<Button icon="plus" label="Block time" onPress={() => navigation.navigate('BlockTime', {facilityId: settings.id})} />}
    >
      <ScrollArea isRefreshable>
        {settings.blocks.length === 0
          ? <EmptyState icon="calendar-lock-outline" title="Nothing blocked" text="Close for a holiday, or keep a space for a league night or repairs." />
          : <Card><RowGroup>{settings.blocks.map(renderBlock)}</RowGroup></Card>}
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

export const BlockListScreen: FC<ScreenProps<'FacilityBlocks'>> = ({route}) => (
  <SettingsGate title="Closures and blocks" facilityId={route.params.facilityId}>{(settings) => <BlocksPage settings={settings} />}</SettingsGate>
);
