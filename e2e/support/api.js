import { API_URL } from './addresses';
import { signInThroughMailbox } from '../../dev/preview/devApi';
import { setApiUrl } from '../../src/services/apiClient';

setApiUrl(API_URL);

export const ACCOUNTS = {
  engineer: 'arjun@westernair.example',
  otherEngineer: 'imran@westernair.example',
  coordinator: 'priya@westernair.example',
  salesEngineer: 'vikram@westernair.example',
  customer: 'meera@kaveri.example',
  otherCustomer: 'sanjay@deccanforge.example',
  visitor: 'rohan@shreepack.example',
};

/** Signs in as `email` and returns a client for the real API. */
export async function createApiClient(email) {
  const session = await signInThroughMailbox(email);

  const sendRequest = (method, path, body) =>
    fetch(API_URL + path, {
      method,
      headers: { Authorization: `Token ${session.token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });

  const requestJson = async (method, path, body) => {
    const response = await sendRequest(method, path, body);
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  };

  return {
    ...session,
    sendRequest,
    requestJson,
    getJson: (path) => requestJson('GET', path),
    postJson: (path, body) => requestJson('POST', path, body),
  };
}

/** Creates a job for the demo engineer on the equipment with `serialNo`. */
export async function createJob(serialNo, overrides = {}) {
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  const engineer = await createApiClient(ACCOUNTS.engineer);
  const { results } = await coordinator.getJson(`/equipment?search=${serialNo}`);
  return coordinator.postJson('/jobs', {
    equipmentId: results[0].id,
    type: 'preventive',
    // Overdue jobs are listed first, within the rows that the virtualised list has rendered.
    scheduledAt: new Date(Date.now() - 3 * 24 * 3_600_000).toISOString(),
    engineerId: engineer.user.id,
    ...overrides,
  });
}

export async function cancelJob(job) {
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  await coordinator.postJson(`/jobs/${job.id}/cancel`, {});
}
