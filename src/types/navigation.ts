import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Schemas } from './api';

export type TabParams = {
  Home: undefined;
  Checklists: { segment: 'today' | 'adhoc' | 'history' } | undefined;
  Tasks: { segment: 'mine' | 'site' | 'overdue' } | undefined;
  Handover: { segment: 'handovers' | 'incidents' } | undefined;
  Manage: undefined;
};

export type AppParamList = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  // Accounts
  ConnectServer: undefined;
  SignIn: undefined;
  Register: undefined;
  ChangeServer: undefined;
  RequestResetCode: { email: string; inviteCode?: string };
  EnterResetCode: { email: string; inviteCode?: string };
  AcceptInvite: { email: string; code: string } | undefined;
  InviteAccount: Schemas['InviteLookupRequest'] & Schemas['InviteLookupResponse'];
  CreateOrganisation: undefined;
  SitePicker: { orgId: string } | undefined;
  Profile: undefined;
  NewInvite: undefined;
  Invites: undefined;
  EditPassword: undefined;

  // People and profile
  People: undefined;
  Member: { userId: string };
  Teams: undefined;
  TeamEditor: { teamId?: string };
  EditName: undefined;
  DataDeletion: undefined;

  // Notifications
  Notifications: undefined;
  NotificationSettings: undefined;

  // Sync
  SyncQueue: undefined;

  // Overview and reports
  Overview: undefined;
  SiteOverview: { siteId: string };
  OverviewRecords: { figure: keyof Schemas['OverviewFigures']; siteId?: string };
  Reports: { siteId?: string } | undefined;

  // Sites and templates
  Sites: undefined;
  SiteEditor: { orgId: string; siteId?: string };
  Regions: undefined;
  Templates: undefined;
  TemplateEditor: { templateId?: string };

  // Shifts
  ShiftPlan: undefined;
  ShiftEditor: { date: string; shiftId?: string; serverShift?: Schemas['ShiftDocument'] };
  MyShifts: { shiftId: string } | undefined;

  // Exports
  InspectionPack: undefined;
  NewPack: undefined;

  // Clock
  ClockIn: undefined;
  ClockOut: undefined;

  // Timesheets and review
  ReviewQueue: { siteId?: string } | undefined;
  WorkSession: { workSession: Schemas['WorkSessionRecord'] };
  CorrectTime: { workSession: Schemas['WorkSessionRecord'] };
  Timesheets: undefined;
  PersonHours: {
    userId: string;
    siteId: string | null;
    period: { fromDate: string; toDate: string };
  };
  MyHours: undefined;

  // Tasks
  TaskDetail: { taskId: string };
  TaskForm: { taskId?: string };

  // Handover and incidents
  HandoverDetail: { handoverId: string };
  WaitingHandovers: { handoverIds: string[] };
  HandoverTask: { siteId: string; clockInId: string; taskId?: string };
  IncidentDetail: { incidentId: string };
  IncidentForm: { siteId: string; clockInId?: string; incidentId?: string } | undefined;

  // Checklists
  ChecklistRun: { runId: string };
  RunSummary: { runId: string };
  RunRecord: { runId: string };
};

export type ScreenProps<Name extends keyof AppParamList> = StackScreenProps<AppParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
