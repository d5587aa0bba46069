import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { externalApps } from '../../src/native/externalApps';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ contentUri: 'content://plenum/a.pdf' })),
}));

test("opens a document with the platform's viewer", async () => {
  await externalApps.openDocument('file:///a.pdf', 'application/pdf');

  expect([...shareAsync.mock.calls, ...startActivityAsync.mock.calls]).toEqual([
    Platform.select({
      ios: ['file:///a.pdf', { mimeType: 'application/pdf' }],
      android: [
        'android.intent.action.VIEW',
        { data: 'content://plenum/a.pdf', type: 'application/pdf', flags: 1 },
      ],
    }),
  ]);
});
