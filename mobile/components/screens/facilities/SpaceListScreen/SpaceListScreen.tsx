import {formatSports} from '@repside/contract/sports';
import {type FC, type ReactNode, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilitySettings, type FacilitySpace} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {SPORT_ICONS} from '@/utils/sportIcons';
import {CaptionedTitle} from '@/components/blocks/CaptionedTitle/CaptionedTitle';
import {SettingsGate} from '../shared/SettingsGate';
import {SpaceSheet} from './components/SpaceSheet';

const SpacesPage: FC<{settings: FacilitySettings}> = ({settings}) => {
  const [editor, setEditor] = useState<{space?: FacilitySpace}>();
  const renderSpace = (space: FacilitySpace): ReactNode => (
    <ListRow
      key={space.id}
      icon={space.sports[0] && SPORT_ICONS[space.sports[0]]}
      title={space.name}
      subtitle={formatSports(space.sports)}
      onPress={() => setEditor({space})}
    />
  );
  return (
    <Page title={<CaptionedTitle title="Spaces" caption={settings.name} />} footer={<Button icon="plus" label="Add a space" onPress={() => setEditor({})} />}>
      <ScrollArea isRefreshable>
        {settings.spaces.length === 0
          ? <EmptyState icon="view-grid-outline" title="No spaces yet" text="Add each court, cage or field that can hold one session at a time." />
          : (
              <>
                <Card><RowGroup>{settings.spaces.map(renderSpace)}</RowGroup></Card>
                <Typography variant="caption">A booking takes the first free space in this list that is set up for its sport.</Typography>
              </>
            )}
      </ScrollArea>
      {editor && <SpaceSheet settings={settings} space={editor.space} onClose={() => setEditor(undefined)} />}
    </Page>
  );
};

export const SpaceListScreen: FC<ScreenProps<'FacilitySpaces'>> = ({route}) => (
  <SettingsGate title="Spaces" facilityId={route.params.facilityId}>{(settings) => <SpacesPage settings={settings} />}</SettingsGate>
);
