import type { ComponentType } from 'react';

import { JobListScreen } from '../screens/coordinator/JobListScreen';
import { OnboardingScreen } from '../screens/coordinator/OnboardingScreen';
import { MyJobsScreen } from '../screens/engineer/MyJobsScreen';
import { EnquiryListScreen } from '../screens/sales/EnquiryListScreen';
import { MeetingListScreen } from '../screens/sales/MeetingListScreen';
import { DashboardScreen } from '../screens/shared/DashboardScreen';
import { EquipmentListScreen } from '../screens/shared/EquipmentListScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { QueryListScreen } from '../screens/shared/QueryListScreen';
import { ProductListScreen } from '../screens/visitor/ProductListScreen';
import type { IconName } from '../theme';
import type { Role } from '../types/api';
import type { TabParams } from '../types/navigation';

type Tab = {
  name: keyof TabParams;
  title: string;
  icon: IconName;
  activeIcon: IconName;
  component: ComponentType;
};

const equipment: Tab = {
  name: 'EquipmentTab',
  title: 'Equipment',
  icon: 'cube-outline',
  activeIcon: 'cube',
  component: EquipmentListScreen,
};

const myJobs: Tab = {
  name: 'MyJobsTab',
  title: 'My Jobs',
  icon: 'construct-outline',
  activeIcon: 'construct',
  component: MyJobsScreen,
};

const profile: Tab = {
  name: 'ProfileTab',
  title: 'Profile',
  icon: 'person-outline',
  activeIcon: 'person',
  component: ProfileScreen,
};

const onboarding: Tab = {
  name: 'OnboardingTab',
  title: 'Onboarding',
  icon: 'person-add-outline',
  activeIcon: 'person-add',
  component: OnboardingScreen,
};

const jobs: Tab = {
  name: 'JobsTab',
  title: 'Jobs',
  icon: 'construct-outline',
  activeIcon: 'construct',
  component: JobListScreen,
};

const products: Tab = {
  name: 'ProductsTab',
  title: 'Products',
  icon: 'grid-outline',
  activeIcon: 'grid',
  component: ProductListScreen,
};

const queries: Tab = {
  name: 'QueriesTab',
  title: 'Queries',
  icon: 'chatbubbles-outline',
  activeIcon: 'chatbubbles',
  component: QueryListScreen,
};

const meetings: Tab = {
  name: 'MeetingsTab',
  title: 'Meetings',
  icon: 'people-outline',
  activeIcon: 'people',
  component: MeetingListScreen,
};

const enquiries: Tab = {
  name: 'EnquiriesTab',
  title: 'Enquiries',
  icon: 'pricetags-outline',
  activeIcon: 'pricetags',
  component: EnquiryListScreen,
};

const dashboard: Tab = {
  name: 'DashboardTab',
  title: 'Dashboard',
  icon: 'stats-chart-outline',
  activeIcon: 'stats-chart',
  component: DashboardScreen,
};

export const TABS_BY_ROLE: Record<Role, Tab[]> = {
  visitor: [products, queries, profile],
  customer: [equipment, queries, dashboard, profile],
  coordinator: [onboarding, jobs, queries, dashboard],
  service_engineer: [myJobs, equipment, profile],
  sales_engineer: [meetings, enquiries, dashboard],
};
