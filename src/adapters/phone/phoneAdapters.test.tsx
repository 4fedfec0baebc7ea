import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { loadAsync } from 'expo-font';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { I18nextProvider } from 'react-i18next';
import { AppState, BackHandler, Share } from 'react-native';
import { iconFont } from '@/src/components/Icon';
import { i18n } from '@/src/i18n';
import { DeliveryMap } from './DeliveryMap';
import { phoneAdapters } from './index';
import { getServerUrl } from './serverUrl';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'localhost:8081' } }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-secure-store', () => ({
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePicker');
jest.mock('expo-file-system', () => ({}));

const { CodeScanner, DateTimeInput } = phoneAdapters;

function renderTranslated(element) {
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);
}

beforeAll(() => loadAsync(iconFont));
afterEach(() => jest.useRealTimers());

describe('getServerUrl', () => {
  it('prefers EXPO_PUBLIC_API_URL', () => {
    expect(getServerUrl('https://dishbell.example/', 'localhost:8081')).toBe('https://dishbell.example');
  });

  it("uses Metro's host during development", () => {
    expect(getServerUrl(undefined, 'localhost:8081')).toBe('http://localhost:4000');
  });

  it('throws in a release build without EXPO_PUBLIC_API_URL', () => {
    expect(() => getServerUrl(undefined, undefined)).toThrow('EXPO_PUBLIC_API_URL');
  });
});

it('writes the token to the secure store', async () => {
  await phoneAdapters.tokenStorage.writeToken('token-1');

  expect(setItemAsync).toHaveBeenCalledWith('dishbell.token', 'token-1');
});

it('reads the token from the secure store', async () => {
  getItemAsync.mockImplementation(async (key) => ({ 'dishbell.token': 'token-1' })[key]);

  expect(await phoneAdapters.tokenStorage.readToken()).toBe('token-1');
});

it('deletes the token from the secure store', async () => {
  await phoneAdapters.tokenStorage.deleteToken();

  expect(deleteItemAsync).toHaveBeenCalledWith('dishbell.token');
});

it('shares text through the share sheet', async () => {
  jest.useFakeTimers();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneAdapters.shareText('ABCD2345');

  expect(share).toHaveBeenCalledWith({ message: 'ABCD2345' });
});

it('reports the answer to the notification prompt', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await phoneAdapters.requestNotificationPermission()).toBe('denied');
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the notification permission %j to %s', async (permission, expected) => {
  getPermissionsAsync.mockResolvedValue(permission);

  expect(await phoneAdapters.getNotificationPermission()).toBe(expected);
});

it('consumes the back button while a dismiss listener is subscribed', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  phoneAdapters.subscribeToDismissKey(jest.fn());

  expect(addEventListener.mock.lastCall[1]()).toBe(true);
});

it.each([
  ['time', '11:00', '18:30'],
  ['date', '2027-02-01', '2027-03-04'],
])('reports the picked %s as text', async (mode, value, expected) => {
  const onChange = jest.fn();
  renderTranslated(<DateTimeInput mode={mode} label="Opens" value={value} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Opens' }));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'confirm', new Date(2027, 2, 4, 18, 30));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('reports a code once although the camera sees it in several frames', () => {
  useCameraPermissions.mockReturnValue([{ granted: true }]);
  const onScan = jest.fn();
  renderTranslated(<CodeScanner onScan={onScan} />);

  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data: 'ABCD2345' });
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data: 'ABCD2345' });

  expect(onScan.mock.calls).toEqual([['ABCD2345']]);
});

it('offers the system settings when camera access is denied permanently', () => {
  useCameraPermissions.mockReturnValue([{ granted: false, canAskAgain: false }]);

  renderTranslated(<CodeScanner onScan={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('reads the camera permission again on return from the system settings', () => {
  const refreshPermission = jest.fn();
  useCameraPermissions.mockReturnValue([{ granted: false, canAskAgain: false }, jest.fn(), refreshPermission]);
  renderTranslated(<CodeScanner onScan={jest.fn()} />);

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(refreshPermission).toHaveBeenCalledTimes(1);
});

it('centers the map between the store and the destination', () => {
  renderTranslated(
    <DeliveryMap
      storeCoordinates={{ latitude: 40, longitude: -75 }}
      deliveryCoordinates={{ latitude: 41, longitude: -74 }}
    />,
  );

  expect(screen.UNSAFE_getByType('MapView').props.region).toMatchObject({ latitude: 40.5, longitude: -74.5 });
});
