import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {ProgressCard} from '@/components/blocks/ProgressCard/ProgressCard';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {type TrainerSetup} from '@/generated/types.gen';

const VERIFICATION_HINTS: Partial<Record<TrainerSetup['verification'], string>> = {
  none: 'Your ID and background-check certificate',
  pending: 'We’re reading your documents',
  needs_review: 'Our team is checking your documents',
  rejected: 'A document needs replacing',
};

/** Lists the steps that are left before a trainer can be booked and paid. Renders nothing once all are done. */
export const SetupCard: FC<{setup: TrainerSetup}> = ({setup: {hasProfile, verification, hasHours, hasLocation, hasPayouts}}) => {
  const navigation = useNavigation();
  const isVerified = verification === 'approved';
  const steps = [
    {screen: 'TrainerEditor', isDone: hasProfile, icon: 'account-edit-outline', title: 'Build your profile', subtitle: 'Sports, specialties and your rate'},
    {screen: 'Verification', isDone: isVerified, icon: 'shield-check-outline', title: 'Get verified', subtitle: VERIFICATION_HINTS[verification]},
    {screen: 'WeeklyHours', isDone: hasHours, icon: 'clock-outline', title: 'Set your hours', subtitle: 'When families can book you'},
    {screen: 'TrainingPlace', isDone: hasLocation, icon: 'map-marker-outline', title: 'Add a place', subtitle: 'Where you train'},
    {screen: 'Payouts', isDone: hasPayouts, icon: 'bank-outline', title: 'Set up payouts', subtitle: 'Where your earnings go'},
  ] as const;
  const openSteps = steps.filter(({isDone}) => !isDone);
  if (openSteps.length === 0) return null;

  return (
    <ProgressCard title="Finish setting up" doneCount={steps.length - openSteps.length} stepCount={steps.length}>
      <RowGroup>
        {openSteps.map((step) => <ListRow key={step.screen} {...step} onPress={() => navigation.navigate(step.screen)} />)}
      </RowGroup>
    </ProgressCard>
  );
};
