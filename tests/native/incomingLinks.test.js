import { Linking } from 'react-native';

import { incomingLinks } from '../../src/native/incomingLinks';

test.each(['plenum://equipment/1', null])('returns the launch URL %j', async (url) => {
  Linking.getInitialURL.mockResolvedValue(url);

  expect(await incomingLinks.getLaunchUrl()).toBe(url);
});

test('reports a link that arrives while the app runs', () => {
  const listener = jest.fn();
  incomingLinks.addListener(listener);
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;

  handleEvent({ url: 'plenum://equipment/1' });

  expect(listener).toHaveBeenCalledWith('plenum://equipment/1');
});

test('the returned function removes the subscription', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValue(subscription);
  const removeListener = incomingLinks.addListener(jest.fn());

  removeListener();

  expect(subscription.remove).toHaveBeenCalled();
});
