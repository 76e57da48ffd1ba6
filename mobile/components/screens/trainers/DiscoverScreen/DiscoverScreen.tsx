import {useNavigation} from '@react-navigation/native';
import {zipSchema} from '@repside/contract/inputs/fields';
import {useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {ZipField} from '@/components/screens/common/ZipField/ZipField';
import {searchTrainersOptions} from '@/generated/@tanstack/react-query.gen';
import {useMember} from '@/hooks/useAccount';
import {TrainerCard} from './components/TrainerCard';

export const DiscoverScreen: FC = () => {
  const navigation = useNavigation();
  const member = useMember();
  const [zip, setZip] = useState(member.zip);
  const query = useQuery(searchTrainersOptions({query: {zip: zipSchema.safeParse(zip).data ?? member.zip}}));
  return (
    <Page title="Find a trainer" subheader={<ZipField value={zip} onChange={setZip} />}>
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {(trainers) => (trainers.length === 0
            ? <EmptyState icon="magnify" title="No trainers match—widen filters" text="Try a ZIP code nearby." />
            : trainers.map((trainer) => (
                <TrainerCard key={trainer.id} trainer={trainer} onPress={() => navigation.navigate('TrainerProfile', {trainerId: trainer.id})} />
              )))}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
