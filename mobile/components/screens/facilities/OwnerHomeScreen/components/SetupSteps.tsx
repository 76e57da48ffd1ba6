import {useNavigation} from '@react-navigation/native';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FacilityOverview} from '@/generated/types.gen';
import {mergeClasses} from '@/utils/mergeClasses';
import {RatioBar} from '../../shared/RatioBar';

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

const StepMarker: FC<{number: number; isDone: boolean}> = ({number, isDone}) => (
  <View role="img" aria-label={isDone ? 'Done' : 'To do'} className={mergeClasses('h-34 w-34 items-center justify-center rounded-full', isDone ? 'bg-good-tint' : 'bg-fill')}>
    {isDone ? <Icon name="check" size={20} tone="good" /> : <Typography variant="figure" allowFontScaling={false} className="text-[18px]">{number}</Typography>}
  </View>
);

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
    <Card title={nextStep ? 'Get ready for bookings' : 'Ready for bookings'} trailing={<Typography variant="caption">{doneCount} of {steps.length} done</Typography>} className="gap-12">
      <RatioBar ratio={doneCount / steps.length} />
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
    </Card>
  );
};
