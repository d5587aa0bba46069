import { Button, View } from 'react-native';
import initSqlJs from 'sql.js';

import './fakeModal';
import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { createEmitter } from '../../src/utils/emitter';

const sqlJsPromise = initSqlJs();
// WebAssembly compiles in real time, which advancing the fake clock does not wait for.
beforeAll(() => sqlJsPromise);

/** A phone with real SQLite. Its storage outlives a render, so a second render is a restart. */
export function createFakeDevice() {
  const connections = new Map();
  const storedFiles = new Map();
  const networkEvents = createEmitter();
  let serializedSession = null;

  const device = {
    storedFiles,
    networkEvents,
    /** The value that the date picker confirms. */
    pickedDate: new Date(),

    tokenStorage: {
      readSession: async () => serializedSession,
      writeSession: async (value) => void (serializedSession = value),
      deleteSession: async () => void (serializedSession = null),
    },
    async openDatabase(fileName) {
      const { Database } = await sqlJsPromise;
      if (!connections.has(fileName))
        connections.set(fileName, createSqlJsConnection(new Database()));
      return connections.get(fileName);
    },
    files: {
      saveFile: jest.fn(async (sourceUri, path) => void storedFiles.set(path, sourceUri)),
      getFileUri: async (path) => storedFiles.get(path) ?? null,
      getUploadPart: async (path) => storedFiles.get(path) ?? null,
      async deleteDirectory(directory) {
        for (const path of storedFiles.keys())
          if (path.startsWith(`${directory}/`)) storedFiles.delete(path);
      },
      downloadFile: jest.fn(async (_source, fileName) => `file:///downloads/${fileName}`),
      clearDownloads: jest.fn(async () => undefined),
    },
    camera: {
      takePhoto: jest.fn(async () => [{ uri: 'file:///photo.heic', mime: 'image/heic' }]),
      getPendingPhotos: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      pickFiles: jest.fn(async () => []),
      compressImage: jest.fn(async (uri) => ({ uri: `${uri}.compressed`, mime: 'image/jpeg' })),
    },
    cameraPermission: {
      requestAccess: jest.fn(async () => true),
      hasAccess: jest.fn(async () => true),
    },
    scanner: {
      scanDocument: jest.fn(async () => [{ uri: 'file:///scan.jpg', mime: 'image/jpeg' }]),
    },
    location: { getCoordinates: jest.fn(async () => ({ lat: 18.6, lng: 73.8 })) },
    network: networkEvents,
    incomingLinks: { ...createEmitter(), getLaunchUrl: jest.fn(async () => null) },
    externalApps: {
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
      openDocument: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
    },
    crashReporter: { setUserId: jest.fn(), captureException: jest.fn() },
    SignaturePad: ({ onChange }) => (
      <Button title="Draw stroke" onPress={() => onChange('data:image/png;base64,AAAA')} />
    ),
    QrCamera: (props) => <View testID="qr-camera" {...props} />,
    DatePicker: ({ onConfirm }) => (
      <Button title="Confirm date" onPress={() => onConfirm(device.pickedDate)} />
    ),
  };
  return device;
}
