import { API_URL } from './addresses';

export const ID = '[0-9a-f-]{36}';

const LONG_NAME = 'रमेश चंद्रशेखर Venkatanarasimha Rajuvaripeta';
const LONG_COMPANY_NAME = 'श्री सिद्धिविनायक Precision Engineering and Heavy Fabrication Works';
const LONG_SENTENCE =
  'मशीन बीस मिनट चलने के बाद बंद हो जाती है और डिस्प्ले पर high outlet temperature दिखता है।';

const LONG_TEXT_BY_FIELD = {
  address: 'Gat 318/2B, behind the Maharashtra State Electricity substation, चाकण, Pune 410501',
  authorName: LONG_NAME,
  body: LONG_SENTENCE,
  byName: LONG_NAME,
  companyName: LONG_COMPANY_NAME,
  contactName: LONG_NAME,
  customerName: LONG_COMPANY_NAME,
  customerRepName: LONG_NAME,
  description: LONG_SENTENCE,
  engineerName: LONG_NAME,
  model: 'Vayu S110 Variable Speed with Integrated Dryer',
  name: LONG_NAME,
  note: LONG_SENTENCE,
  notes: LONG_SENTENCE,
  salesEngineerName: LONG_NAME,
  subject: LONG_SENTENCE,
  workDone: LONG_SENTENCE,
};

/** Returns a route pattern for `path`, a regular expression's source, with any query string. */
export function buildApiPattern(path) {
  return new RegExp(`^${API_URL}${path}(\\?.*)?$`);
}

/** Leaves matching requests pending, and returns the array that collects their routes. */
export async function holdRequests(page, pattern) {
  const heldRoutes = [];
  await page.route(pattern, (route) => heldRoutes.push(route));
  return heldRoutes;
}

export function respondWithServerError(route) {
  return route.fulfill({ status: 500 });
}

export function respondWithRejection(route, status, message) {
  return route.fulfill({ status, json: { errors: [{ code: 'rejected', message, field: null }] } });
}

export function respondWithEmptyPage(route) {
  return route.fulfill({ json: { results: [], next: null } });
}

/** Replaces the names and sentences of the real response with long ones in two scripts. */
export async function respondWithLongText(route) {
  const response = await route.fetch();
  const json = JSON.parse(await response.text(), (field, value) =>
    value && typeof value === 'string' ? (LONG_TEXT_BY_FIELD[field] ?? value) : value,
  );
  await route.fulfill({ response, json });
}

/** A network change reconnects the live socket, after which the app refetches its queries. */
export function refetchQueries(page) {
  return page.evaluate(() => window.dispatchEvent(new Event('online')));
}
