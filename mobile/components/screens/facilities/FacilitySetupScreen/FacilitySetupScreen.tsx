import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {deleteFacilityMutation} from '@/generated/@tanstack/react-query.gen';
import {type FacilitySettings} from '@/generated/types.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {showToast} from '@/utils/toasts';
import {FacilityRow} from '../shared/FacilityRow';
import {summarizeOpeningHours} from '../shared/formatSchedule';
import {SettingsGate} from '../shared/SettingsGate';

const SetupPage: FC<{settings: FacilitySettings}> = ({settings}) => {
  const navigation = useNavigation();
  const params = {facilityId: settings.id};
  const [isRemoving, setIsRemoving] = useState(false);
  const remove = useMutation({
    ...deleteFacilityMutation(),
    onSuccess() {
      showToast({kind: 'success', title: `${settings.name} was removed`});
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
    },
  });
  const hours = settings.windows.length > 0 ? summarizeOpeningHours(settings.windows).map((group) => `${group.days}: ${group.hours}`).join('\n') : 'Not set yet';
  const spaces = settings.spaces.map(({name}) => name).join(', ') || 'None yet';
  const blocks = settings.blocks.length > 0 ? `${settings.blocks.length} coming up` : 'None coming up';
  return (
    <Page title="Facility set-up">
      <ScrollArea isRefreshable>
        <Card className="py-5"><FacilityRow facility={settings} onPress={() => navigation.navigate('FacilityDetails', params)} /></Card>
        <Card>
          <RowGroup>
            <ListRow icon="clock-outline" title="Opening hours" subtitle={hours} onPress={() => navigation.navigate('FacilityHours', params)} />
            <ListRow icon="view-grid-outline" title="Spaces" subtitle={spaces} onPress={() => navigation.navigate('FacilitySpaces', params)} />
            <ListRow icon="calendar-lock-outline" title="Closures and blocked time" subtitle={blocks} onPress={() => navigation.navigate('FacilityAvailability', params)} />
            <ListRow icon="whistle-outline" title="Trainers" subtitle="Invite, accept or unlink" onPress={() => navigation.navigate('FacilityTrainers', params)} />
          </RowGroup>
        </Card>
        <Card>
          <RowGroup>
            <ListRow icon="eye-outline" title="See the page that families see" onPress={() => navigation.navigate('FacilityPage', params)} />
            <ListRow icon="plus" title="Add another facility" onPress={() => navigation.navigate('NewFacility')} />
          </RowGroup>
        </Card>
        <Button variant="quiet" label="Remove this facility" onPress={() => setIsRemoving(true)} />
      </ScrollArea>
      {isRemoving && (
        <ConfirmSheet
          title={`Remove ${settings.name}?`}
          text="Its trainers are unlinked and told, and you lose its roster and figures for good. Sessions already booked stay booked until their trainers cancel them."
          confirmLabel="Remove facility"
          isPending={remove.isPending}
          onConfirm={() => remove.mutate({path: {id: settings.id}})}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Page>
  );
};

export const FacilitySetupScreen: FC<ScreenProps<'FacilitySetup'>> = ({route}) => (
  <SettingsGate title="Facility set-up" facilityId={route.params.facilityId}>{(settings) => <SetupPage settings={settings} />}</SettingsGate>
);
