import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExternalApps } from '../types/device';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile(fileUri: string, mime: string): Promise<void> {
  return shareAsync(fileUri, { mimeType: mime });
}

async function openDocument(fileUri: string, mime: string): Promise<void> {
  // The iOS share sheet offers the document viewers; Android lists them for a VIEW intent.
  if (Platform.OS === 'ios') return shareFile(fileUri, mime);
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(fileUri).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const externalApps: ExternalApps = {
  openUrl: openURL,
  openSettings,
  openDocument,
  shareFile,
};
