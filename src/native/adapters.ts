import { DatePicker } from './DatePicker';
import { QrCamera } from './QrCamera';
import { SignaturePad } from './SignaturePad';
import { camera } from './camera';
import { cameraPermission } from './cameraPermission';
import { crashReporter } from './crashReporter';
import { openDatabase } from './database';
import { externalApps } from './externalApps';
import { files } from './files';
import { incomingLinks } from './incomingLinks';
import { location } from './location';
import { network } from './network';
import { scanner } from './scanner';
import { tokenStorage } from './tokenStorage';
import type { DeviceAdapters } from '../types/device';

export const nativeAdapters: DeviceAdapters = {
  tokenStorage,
  openDatabase,
  files,
  camera,
  cameraPermission,
  scanner,
  location,
  network,
  incomingLinks,
  externalApps,
  crashReporter,
  SignaturePad,
  QrCamera,
  DatePicker,
};
