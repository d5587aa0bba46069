import { fireEvent, screen } from '@testing-library/react-native';

import { buildAssignment, buildCustomerUser, buildEquipment } from './builders';
import { buildPage } from './fakeNetwork';
import { advanceTime, pressButton, renderApp } from './renderApp';

export const LABELLED_EQUIPMENT = buildEquipment({ id: '3f2b8c1e-7a45-4d09-9c3e-5b6a1d2e4f70' });
export const LABEL_LINK = `plenum://equipment/${LABELLED_EQUIPMENT.id}`;
export const EQUIPMENT_ROUTE = `GET /equipment/${LABELLED_EQUIPMENT.id}`;

export function buildLabelledJob(overrides) {
  return buildAssignment({ equipment: LABELLED_EQUIPMENT, ...overrides });
}

export function renderLabelApp({ user = buildCustomerUser(), jobs = [], routes, ...options } = {}) {
  return renderApp({
    user,
    routes: {
      'GET /assignments': buildPage(jobs),
      'GET /equipment': buildPage([]),
      [EQUIPMENT_ROUTE]: LABELLED_EQUIPMENT,
      ...routes,
    },
    ...options,
  });
}

export async function emitCode(text) {
  fireEvent(screen.getByTestId('qr-camera'), 'scan', text);
  await advanceTime();
}

export async function scanLabel() {
  await pressButton('Scan label');
  await emitCode(LABEL_LINK);
}
