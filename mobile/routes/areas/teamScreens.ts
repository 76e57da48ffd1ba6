import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {type CsvKind} from '@repside/contract/teams';
import {AgendaScreen} from '@/components/screens/teams/AgendaScreen/AgendaScreen';
import {AnnouncementEditorScreen} from '@/components/screens/teams/AnnouncementEditorScreen/AnnouncementEditorScreen';
import {AttendanceScreen} from '@/components/screens/teams/AttendanceScreen/AttendanceScreen';
import {EventEditorScreen} from '@/components/screens/teams/EventEditorScreen/EventEditorScreen';
import {InvitesScreen} from '@/components/screens/teams/InvitesScreen/InvitesScreen';
import {JoinTeamScreen} from '@/components/screens/teams/JoinTeamScreen/JoinTeamScreen';
import {PlayerAvailabilityScreen} from '@/components/screens/teams/PlayerAvailabilityScreen/PlayerAvailabilityScreen';
import {PlayerInvitationScreen} from '@/components/screens/teams/PlayerInvitationScreen/PlayerInvitationScreen';
import {TeamEditorScreen} from '@/components/screens/teams/TeamEditorScreen/TeamEditorScreen';
import {TeamEventScreen} from '@/components/screens/teams/TeamEventScreen/TeamEventScreen';
import {TeamImportScreen} from '@/components/screens/teams/TeamImportScreen/TeamImportScreen';
import {TeamListScreen} from '@/components/screens/teams/TeamListScreen/TeamListScreen';
import {TeamPlayerScreen} from '@/components/screens/teams/TeamPlayerScreen/TeamPlayerScreen';
import {TeamScreen} from '@/components/screens/teams/TeamScreen/TeamScreen';
import {TeamSettingsScreen} from '@/components/screens/teams/TeamSettingsScreen/TeamSettingsScreen';
import {TeamTrainersScreen} from '@/components/screens/teams/TeamTrainersScreen/TeamTrainersScreen';
import {defineScreen} from '../defineScreen';

declare module '../defineScreen' {
  interface ScreenParams {
    TeamList: undefined;
    Agenda: undefined;
    Invites: undefined;
    JoinTeam: {code?: string} | undefined;
    TeamEditor: {teamId?: string} | undefined;
    Team: {teamId: string; section?: string};
    TeamSettings: {teamId: string};
    TeamImport: {teamId: string; kind: CsvKind};
    TeamTrainers: {teamId: string};
    PlayerInvitation: {teamId: string};
    TeamPlayer: {memberId: string};
    AnnouncementEditor: {teamId: string};
    EventEditor: {teamId: string; eventId?: string; tournamentId?: string};
    TeamEvent: {eventId: string};
    Attendance: {eventId: string};
    PlayerAvailability: {teamId?: string} | undefined;
  }
}

const audience = SELECTABLE_ROLES;
// Registered twice, so that only the roles without a Teams tab get a menu link.
const teamList = {name: 'TeamList', component: TeamListScreen, path: 'my-teams'} as const;

export const teamScreens = [
  defineScreen({name: 'Agenda', component: AgendaScreen, path: 'agenda', audience, menu: {label: 'Agenda', icon: 'calendar-month-outline'}}),
  defineScreen({...teamList, audience: ['athlete', 'parent', 'coach']}),
  defineScreen({...teamList, audience: ['trainer', 'facility'], menu: {label: 'Teams', icon: 'account-group-outline'}}),
  defineScreen({name: 'Invites', component: InvitesScreen, path: 'invites', audience, menu: {label: 'Invites', icon: 'email-fast-outline'}}),
  defineScreen({name: 'JoinTeam', component: JoinTeamScreen, path: 'join/:code?', audience}),
  defineScreen({name: 'TeamEditor', component: TeamEditorScreen, path: 'team-editor/:teamId?', audience}),
  defineScreen({name: 'Team', component: TeamScreen, path: 'teams/:teamId', audience, tabName: 'Teams'}),
  defineScreen({name: 'TeamSettings', component: TeamSettingsScreen, path: 'teams/:teamId/settings', audience}),
  defineScreen({name: 'TeamImport', component: TeamImportScreen, path: 'teams/:teamId/import/:kind', audience}),
  defineScreen({name: 'TeamTrainers', component: TeamTrainersScreen, path: 'teams/:teamId/trainers', audience}),
  defineScreen({name: 'PlayerInvitation', component: PlayerInvitationScreen, path: 'teams/:teamId/invite', audience}),
  defineScreen({name: 'TeamPlayer', component: TeamPlayerScreen, path: 'players/:memberId', audience}),
  defineScreen({name: 'AnnouncementEditor', component: AnnouncementEditorScreen, path: 'teams/:teamId/announce', audience}),
  defineScreen({name: 'EventEditor', component: EventEditorScreen, path: 'teams/:teamId/event-editor', audience}),
  defineScreen({name: 'TeamEvent', component: TeamEventScreen, path: 'events/:eventId', audience}),
  defineScreen({name: 'Attendance', component: AttendanceScreen, path: 'events/:eventId/attendance', audience}),
  defineScreen({name: 'PlayerAvailability', component: PlayerAvailabilityScreen, path: 'player-availability/:teamId?', audience: ['coach']}),
];
