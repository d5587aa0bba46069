// The Android build of the date picker requires these native modules when it is imported.
import { NativeModules } from 'react-native';

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {};
}
