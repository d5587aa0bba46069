import { buildSite, buildVisitor } from './builders';

export const UNCONFIRMED_LINK = {
  role: 'customer',
  customerId: 'customer-1',
  customerName: 'Kaveri Textiles',
  onboardingStatus: 'approved',
  isLinkConfirmed: false,
};

export function buildApplicant(overrides) {
  return buildVisitor({
    requestedAt: '2027-01-08T10:00:00+05:30',
    contact: null,
    contactMatches: [],
    similarCustomers: [],
    ...overrides,
  });
}

export function buildCustomer(overrides) {
  return {
    id: 'customer-1',
    companyName: 'Kaveri Textiles',
    taxId: '',
    createdAt: '2026-01-01T10:00:00+05:30',
    sites: [buildSite()],
    contacts: [
      {
        id: 'contact-1',
        customerId: 'customer-1',
        name: 'Meera Iyer',
        mobile: '+919800000002',
        role: 'Plant head',
        email: '',
      },
    ],
    users: [],
    ...overrides,
  };
}
