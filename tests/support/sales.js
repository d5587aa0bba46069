import { buildProduct, buildUser } from './builders';
import { buildPage, buildResponse } from './fakeNetwork';
import { pressButton, renderApp, typeText } from './renderApp';

export function buildMeeting(overrides) {
  return {
    id: 'meeting-1',
    salesEngineerId: 'user-1',
    salesEngineerName: 'Vikram Rao',
    companyName: 'Indus Polymers',
    customerId: null,
    contactName: 'Farah Sheikh',
    contactMobile: '+919800000042',
    at: '2027-01-06T15:30:00+05:30',
    lat: 18.6,
    lng: 73.8,
    notes: 'New moulding line.',
    outcome: null,
    enquiries: [],
    createdAt: '2027-01-06T16:40:00+05:30',
    deletableUntil: '2027-01-13T16:40:00+05:30',
    ...overrides,
  };
}

export function buildEnquiry(overrides) {
  return {
    id: 'enquiry-1',
    meetingId: 'meeting-1',
    meeting: buildMeeting(),
    productId: 'product-1',
    product: buildProduct(),
    quantity: 2,
    budget: 1850000,
    expectedClose: '2027-02-28',
    status: 'new',
    closedAt: null,
    createdAt: '2027-01-06T16:40:00+05:30',
    statusChanges: [],
    reopenedFromId: null,
    reopenedAsId: null,
    ...overrides,
  };
}

export function renderSalesApp({ meetings = [], routes, ...options } = {}) {
  return renderApp({
    user: buildUser({ role: 'sales_engineer', name: 'Vikram Rao' }),
    routes: {
      'GET /meetings': buildPage(meetings),
      'GET /meetings/*': meetings[0],
      'POST /meetings': ({ body }) => ({ id: body.id }),
      'DELETE /meetings/*': buildResponse(204, ''),
      'GET /customer-names': buildPage([{ id: 'customer-1', companyName: 'Kaveri Textiles' }]),
      'GET /products': buildPage([
        buildProduct(),
        buildProduct({ id: 'product-2', model: 'Vayu D60', category: 'Desiccant dryer' }),
      ]),
      ...routes,
    },
    ...options,
  });
}

export async function fillNewMeeting(companyName = 'Bhima Castings') {
  await pressButton('New meeting');
  await typeText('Company', companyName);
  await typeText('Contact person', 'Nitin Gaikwad');
  await typeText('Contact mobile', '098000-00042');
}

export async function saveNewMeeting() {
  await fillNewMeeting();
  await pressButton('Save meeting');
}
