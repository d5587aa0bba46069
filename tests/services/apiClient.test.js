import { AxiosError } from 'axios';

import { apiClient } from '../../src/services/apiClient';

test.each([
  ['an iOS timeout', 'server', AxiosError.ECONNABORTED, 'The request timed out.'],
  ['an Android timeout', 'server', AxiosError.ERR_NETWORK, 'timeout'],
  ['a connection failure', 'offline', AxiosError.ERR_NETWORK, 'Unable to resolve host'],
])('%s is an ApiError of kind %s', async (_name, kind, code, responseText) => {
  const adapter = (config) =>
    Promise.reject(new AxiosError('Request failed', code, config, { responseText }));

  await expect(apiClient.get('https://api.plenum.test/me', { adapter })).rejects.toMatchObject({
    kind,
  });
});
