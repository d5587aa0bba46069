import type { Applicant, Contact, Customer, Site } from '../api';

export type CustomerRoutes = {
  ApplicantDetail: { userId: string };
  CustomerList: undefined;
  CustomerDetail: { customerId: string };
  /** Edits `customer`, or creates one and approves `applicant` against it. */
  CustomerForm: { customer?: Customer; applicant?: Applicant };
  ContactForm: { customer: Customer; contact?: Contact };
  SiteForm: { customer: Customer; site?: Site };
};
