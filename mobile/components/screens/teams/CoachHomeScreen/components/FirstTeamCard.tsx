import {useNavigation} from '@react-navigation/native';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {StepMarker} from '@/components/blocks/StepMarker/StepMarker';

const STEPS = [
  {title: 'Name your team', subtitle: 'Travel or AAU, in any age group'},
  {title: 'Bring in your players', subtitle: 'Share a code, or import from TeamSnap'},
  {title: 'Add practices and games', subtitle: 'See who is coming, and remind the rest'},
];

export const FirstTeamCard: FC = () => {
  const navigation = useNavigation();
  return (
    <Card title="Start your first team">
      <RowGroup>{STEPS.map((step, index) => <ListRow key={step.title} leading={<StepMarker number={index + 1} />} {...step} />)}</RowGroup>
      <Button label="Create a team" onPress={() => navigation.navigate('TeamEditor')} />
    </Card>
  );
};
