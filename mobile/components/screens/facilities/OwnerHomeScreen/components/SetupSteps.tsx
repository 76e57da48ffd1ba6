import {useNavigation} from '@react-navigation/native';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {ProgressCard} from '@/components/blocks/ProgressCard/ProgressCard';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {StepMarker} from '@/components/blocks/StepMarker/StepMarker';
import {type FacilityOverview} from '@/generated/types.gen';

interface SetupStep {
  title: string;
  subtitle: string;
  isDone: boolean;
  screen: 'FacilityDetails' | 'FacilityHours' | 'FacilitySpaces' | 'FacilityTrainers';
}

const EMPTY_PROGRESS = {hasHours: false, spaceCount: 0, trainerCount: 0, invitationCount: 0};

function listSteps(overview: FacilityOverview | null): SetupStep[] {
  const {hasHours, spaceCount, trainerCount, invitationCount} = overview?.setup ?? EMPTY_PROGRESS;
  const invitationHint = invitationCount > 0 ? `${formatCount(invitationCount, 'invitation')} waiting for an answer` : 'By @username or e-mail';
  return [
    {title: 'Add your facility', subtitle: overview?.facility.address ?? 'Its name, address and sports', isDone: overview !== null, screen: 'FacilityDetails'},
    {title: 'Set opening hours', subtitle: 'Families can book only while you’re open', isDone: hasHours, screen: 'FacilityHours'},
    {
      title: 'Add your spaces',
      subtitle: spaceCount > 0 ? formatCount(spaceCount, 'space') : 'Each court, cage or field',
      isDone: spaceCount > 0,
      screen: 'FacilitySpaces',
    },
    {
      title: 'Link a trainer',
      subtitle: trainerCount > 0 ? `${formatCount(trainerCount, 'trainer')} linked` : invitationHint,
      isDone: trainerCount > 0,
      screen: 'FacilityTrainers',
    },
  ];
}

/** Shown in place of the metrics until the facility's first session is confirmed. `overview` is null before there is a facility. */
export const SetupSteps: FC<{overview: FacilityOverview | null}> = ({overview}) => {
  const navigation = useNavigation();
  const steps = listSteps(overview);
  const doneCount = steps.filter(({isDone}) => isDone).length;
  const nextStep = steps.find(({isDone}) => !isDone);
  const openStep = ({screen}: SetupStep): void => {
    if (overview) navigation.navigate(screen, {facilityId: overview.facility.id});
    else navigation.navigate('NewFacility');
  };
  return (
    <ProgressCard title={nextStep ? 'Get ready for bookings' : 'Ready for bookings'} doneCount={doneCount} stepCount={steps.length}>
      <RowGroup>
        {steps.map((step, index) => (
          <ListRow
            key={step.screen}
            leading={<StepMarker number={index + 1} isDone={step.isDone} />}
            title={step.title}
            subtitle={step.subtitle}
            onPress={overview ? () => openStep(step) : undefined}
          />
        ))}
      </RowGroup>
      {nextStep
        ? <Button label={nextStep.title} onPress={() => openStep(nextStep)} />
        : <Callout variant="good" text="Families can now book your trainers here. Your figures and today’s roster appear with the first confirmed session." />}
    </ProgressCard>
  );
};
