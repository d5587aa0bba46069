import { FakeDatePicker } from './FakeDatePicker';
import { FakeQrCamera } from './FakeQrCamera';
import { FakeSignaturePad } from './FakeSignaturePad';
import { isConditionActive } from './conditions';
import { openFakeDatabase } from './database';
import { fakeFiles } from './files';
import { fakeIncomingLinks } from './incomingLinks';
import { fakeNetwork } from './network';
import { fakeTokenStorage } from './tokenStorage';
import { camera } from '../../src/native/camera';
import type { CaptureResult, DeviceAdapters } from '../../src/types/device';

const PUNE_COORDINATES = { lat: 18.6298, lng: 73.8478 };

/** The browser's file chooser stands in for the camera and the scanner. */
async function captureImages(maxCount: number): Promise<CaptureResult> {
  return isConditionActive('cameraDenied') ? 'denied' : camera.pickPhotos(maxCount);
}

async function hasCameraAccess(): Promise<boolean> {
  return !isConditionActive('cameraDenied');
}

async function openInNewTab(url: string): Promise<void> {
  window.open(url);
}

export const fakeAdapters: DeviceAdapters = {
  tokenStorage: fakeTokenStorage,
  openDatabase: openFakeDatabase,
  files: fakeFiles,
  camera: { ...camera, takePhoto: () => captureImages(1) },
  cameraPermission: { requestAccess: hasCameraAccess, hasAccess: hasCameraAccess },
  scanner: { scanDocument: captureImages },
  location: {
    getCoordinates: async () => (isConditionActive('locationDenied') ? null : PUNE_COORDINATES),
  },
  network: fakeNetwork,
  incomingLinks: fakeIncomingLinks,
  externalApps: {
    openUrl: async (url) => window.alert(`A phone opens ${decodeURIComponent(url)}`),
    openSettings: async () => window.alert("A phone opens Plenum's page in Settings."),
    openDocument: openInNewTab,
    shareFile: openInNewTab,
  },
  crashReporter: { setUserId: () => undefined, captureException: (error) => console.error(error) },
  SignaturePad: FakeSignaturePad,
  QrCamera: FakeQrCamera,
  DatePicker: FakeDatePicker,
};
