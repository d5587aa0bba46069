import { buildCustomerUser, buildEquipment, buildProduct, buildVisitor } from './builders';
import { buildPage, buildResponse } from './fakeNetwork';
import { pressButton, pressTab, renderApp, typeText } from './renderApp';

export function buildMessage(overrides) {
  return {
    id: 'query-1',
    authorId: 'user-2',
    authorName: 'Meera Iyer',
    body: 'It tripped twice.',
    photoIds: [],
    createdAt: '2027-01-11T07:48:00+05:30',
    ...overrides,
  };
}

/** Has the fields of both a query and its list summary. */
export function buildQuery({ messages = [buildMessage()], ...overrides } = {}) {
  return {
    id: 'query-1',
    subject: 'Trips when hot',
    status: 'open',
    isUrgent: false,
    authorId: 'user-2',
    authorName: 'Meera Iyer',
    authorMobile: null,
    companyName: 'Kaveri Textiles',
    customerId: 'customer-1',
    product: null,
    equipment: null,
    messages,
    lastMessage: messages.at(-1),
    lastMessageAt: messages.at(-1).createdAt,
    createdAt: messages[0].createdAt,
    ...overrides,
  };
}

/** Serves one thread. A repeated message id returns the stored message, as the server does. */
function buildQueryRoutes(initialQuery) {
  let query = initialQuery;
  return {
    'GET /queries': () => buildPage(query ? [query] : []),
    'GET /queries/status-counts': [],
    'GET /queries/*': () => query,
    'POST /queries': ({ body: { id, subject, message } }) =>
      (query ??= buildQuery({ id, subject, messages: [buildMessage({ id, body: message })] })),
    'POST /queries/*/messages': ({ body }) => {
      if (!query.messages.some(({ id }) => id === body.id))
        query = { ...query, messages: [...query.messages, buildMessage(body)] };
      return query;
    },
    'POST /queries/*/close': () => (query = { ...query, status: 'closed' }),
    'DELETE /queries/*': () => {
      query = undefined;
      return buildResponse(204, '');
    },
  };
}

export function renderQueryApp({ user = buildCustomerUser(), query, routes, device } = {}) {
  return renderApp({
    user,
    device,
    routes: {
      ...buildQueryRoutes(query),
      'POST /attachments': ({ body }) => ({ id: body.id }),
      'GET /products': buildPage([buildProduct()]),
      'GET /products/categories': [{ category: 'Piston', count: 1 }],
      'GET /products/product-1': buildProduct(),
      'GET /equipment': buildPage([buildEquipment()]),
      'GET /equipment/equipment-1': buildEquipment(),
      ...routes,
    },
  });
}

export async function openThread({ query = buildQuery(), ...options } = {}) {
  const app = await renderQueryApp({ query, ...options });
  await pressTab('Queries');
  await pressButton(new RegExp(query.subject));
  return app;
}

export async function fillQueryForm(message = 'Please send a quote.') {
  const app = await renderQueryApp({ user: buildVisitor() });
  await pressButton(/Vayu S22/);
  await pressButton('Raise query');
  await typeText('Subject', 'Price');
  await typeText('Message', message);
  return app;
}
