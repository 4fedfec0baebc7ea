import { setStringAsync } from 'expo-clipboard';
import { TextInput } from 'react-native';
import type { Adapters } from '../adapters';
import { DateTimeInput } from './DateTimeInput';
import { subscribeToDismissKey } from './dismissKey';
import { createUploadBody, printHtml, saveFile } from './files';
import { trapFocus } from './focusTrap';
import { getNotificationPermission, requestNotificationPermission } from './notifications';
import { tokenStorage } from './tokenStorage';

const DEVELOPMENT_SERVER_PORT = 4000;

export const browserAdapters: Adapters = {
  // The server serves the built app itself; during development Metro does.
  serverUrl: __DEV__ ? `http://${location.hostname}:${DEVELOPMENT_SERVER_PORT}` : location.origin,
  tokenStorage,
  SheetTextInput: TextInput,
  DateTimeInput,
  DeliveryMap: null,
  CodeScanner: null,
  saveFile,
  shareText: (text) => setStringAsync(text).then(() => 'clipboard'),
  createUploadBody,
  printHtml,
  getNotificationPermission,
  requestNotificationPermission,
  subscribeToDismissKey,
  trapFocus,
};
