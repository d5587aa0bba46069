import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { CustomerRoutes } from './routes/customer';
import type { DashboardRoutes } from './routes/dashboard';
import type { EquipmentRoutes } from './routes/equipment';
import type { JobRoutes } from './routes/job';
import type { LabelRoutes } from './routes/label';
import type { NotificationRoutes } from './routes/notification';
import type { PlanningRoutes } from './routes/planning';
import type { ProductRoutes } from './routes/product';
import type { QueryRoutes } from './routes/query';
import type { ReportRoutes } from './routes/report';
import type { SalesRoutes } from './routes/sales';

export type AuthStackParams = {
  SignIn: undefined;
  VerifyCode: { email: string; challengeId: string };
};

export type TabParams = {
  DashboardTab: undefined;
  EnquiriesTab: undefined;
  EquipmentTab: undefined;
  JobsTab: undefined;
  MeetingsTab: undefined;
  MyJobsTab: undefined;
  OnboardingTab: undefined;
  ProductsTab: undefined;
  ProfileTab: undefined;
  QueriesTab: undefined;
};

export type MainStackParams = AccountRoutes &
  EquipmentRoutes &
  CustomerRoutes &
  JobRoutes &
  QueryRoutes &
  ProductRoutes &
  SalesRoutes &
  NotificationRoutes &
  PlanningRoutes &
  DashboardRoutes &
  LabelRoutes &
  ReportRoutes & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<
  AuthStackParams,
  Name
>;

export type ScreenProps<Name extends keyof MainStackParams> = NativeStackScreenProps<
  MainStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends MainStackParams {}
  }
}
