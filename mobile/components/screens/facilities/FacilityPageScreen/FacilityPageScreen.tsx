import {formatSports} from '@repside/contract/sports';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {PersonHero} from '@/components/blocks/PersonHero/PersonHero';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TrainerCard} from '@/components/blocks/TrainerCard/TrainerCard';
import {Typography} from '@/components/blocks/Typography/Typography';
import {getFacilityPageOptions} from '@/generated/@tanstack/react-query.gen';
import {useMember} from '@/hooks/useAccount';
import {type ScreenProps} from '@/routes/defineScreen';
import {isAccessDenied} from '@/utils/requestErrors';
import {LinkFooter} from './components/LinkFooter';
import {VisitCard} from './components/VisitCard';

export const FacilityPageScreen: FC<ScreenProps<'FacilityPage'>> = ({route, navigation}) => {
  const {role} = useMember();
  const query = useQuery(getFacilityPageOptions({path: {id: route.params.facilityId}}));
  const facility = isAccessDenied(query.error) ? undefined : query.data;
  return (
    <Page
      isHero
      subheader={facility && <PersonHero name={facility.name} avatarUrl={facility.logoUrl} caption={formatSports(facility.sports)} badge="Facility" />}
      footer={facility && role === 'trainer' && <LinkFooter facility={facility} />}
    >
      <ScrollArea isRefreshable>
        <QueryView query={query}>
          {(page) => (
            <>
              <VisitCard facility={page} />
              <Typography role="heading" aria-level={2} variant="heading" className="pt-5">Trainers here</Typography>
              {page.trainers.map((trainer) => (
                <TrainerCard key={trainer.id} trainer={trainer} onPress={() => navigation.push('TrainerProfile', {trainerId: trainer.id})} />
              ))}
              {page.trainers.length === 0 && <Card><Typography tone="muted">No trainer takes bookings here yet.</Typography></Card>}
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
