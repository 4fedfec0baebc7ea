import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { BackHandler, Platform, Share } from 'react-native';
import type { Adapters } from '../adapters';
import { CodeScanner } from './CodeScanner';
import { DateTimeInput } from './DateTimeInput';
import { DeliveryMap } from './DeliveryMap';
import { createUploadBody, deleteTemporaryFiles, printHtml, saveFile } from './files';
import { getNotificationPermission, requestNotificationPermission } from './notifications';
import { getServerUrl } from './serverUrl';
import { waitForShareSheet } from './waitForShareSheet';

const TOKEN_KEY = 'dishbell.token';

// react-native-maps crashes an Android build that has no Google Maps key.
const isMapAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const phoneAdapters: Adapters = {
  serverUrl: getServerUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri),
  tokenStorage: {
    readToken: () => getItemAsync(TOKEN_KEY),
    writeToken: (token) => setItemAsync(TOKEN_KEY, token),
    deleteToken: () => deleteItemAsync(TOKEN_KEY),
  },
  SheetTextInput: BottomSheetTextInput,
  DateTimeInput,
  DeliveryMap: isMapAvailable ? DeliveryMap : null,
  CodeScanner,
  saveFile,
  shareText: (message) => waitForShareSheet(Share.share({ message })).then(() => 'shareSheet'),
  createUploadBody,
  deleteTemporaryFiles,
  printHtml,
  getNotificationPermission,
  requestNotificationPermission,
  subscribeToDismissKey(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
