import { DatePicker } from './DatePicker';
import { SignaturePad } from './SignaturePad';
import { camera } from './camera';
import { crashReporter } from './crashReporter';
import { openDatabase } from './database';
import { externalApps } from './externalApps';
import { files } from './files';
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
  scanner,
  location,
  network,
  externalApps,
  crashReporter,
  SignaturePad,
  DatePicker,
};
