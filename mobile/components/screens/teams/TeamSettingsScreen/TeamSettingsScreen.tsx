import {isStaffRole} from '@repside/contract/teams';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {TeamHeading} from '@/components/screens/teams/shared/TeamHeading';
import {getTeamDashboardOptions} from '@/generated/@tanstack/react-query.gen';
import {type ScreenProps} from '@/routes/defineScreen';
import {HeadCoachCard} from './components/HeadCoachCard';
import {LeaveActions} from './components/LeaveActions';
import {SpreadsheetCard} from './components/SpreadsheetCard';

export const TeamSettingsScreen: FC<ScreenProps<'TeamSettings'>> = ({navigation, route}) => {
  const {teamId} = route.params;
  const query = useQuery(getTeamDashboardOptions({path: {id: teamId}}));
  return (
    <Page title="Team settings">
      <ScrollArea>
        <QueryView query={query}>
          {({team}) => (
            <>
              <Card>
                <TeamHeading
                  team={team}
                  trailing={team.role === 'head' && !team.isArchived && <TextLink label="Edit" onPress={() => navigation.navigate('TeamEditor', {teamId})} />}
                />
              </Card>
              {isStaffRole(team.role) && <SpreadsheetCard team={team} />}
              {team.role === 'head' && <HeadCoachCard team={team} />}
              <LeaveActions team={team} />
            </>
          )}
        </QueryView>
      </ScrollArea>
    </Page>
  );
};
