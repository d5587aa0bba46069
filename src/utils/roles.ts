import type { Role } from '../types/api';

export const ROLE_LABELS: Record<Role, string> = {
  visitor: 'Visitor',
  customer: 'Customer',
  coordinator: 'Coordinator',
  service_engineer: 'Service engineer',
  sales_engineer: 'Sales engineer',
};
