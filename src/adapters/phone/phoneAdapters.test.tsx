import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import { getPermissionsAsync } from 'expo-notifications';
import { printAsync } from 'expo-print';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { iconFont } from '@/src/components/Icon';
import { i18n } from '@/src/i18n';
import { DeliveryMap } from './DeliveryMap';
import { phoneAdapters } from './index';
import { getServerUrl } from './serverUrl';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'localhost:8081' } }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-modal-datetime-picker', () => 'DateTimePicker');
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create: jest.fn(), write: jest.fn() })),
}));

const { CodeScanner, DateTimeInput } = phoneAdapters;
const imageFile = { name: 'Table 1/2.png', mimeType: 'image/png', content: 'AAAA', encoding: 'base64' };

function renderTranslated(element) {
  render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);
}

beforeAll(() => loadAsync(iconFont));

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

it('writes a file with its encoding', async () => {
  await phoneAdapters.saveFile(imageFile);

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('AAAA', { encoding: 'base64' });
});

it('shares a file under a name without path separators', async () => {
  await phoneAdapters.saveFile(imageFile);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Table-1-2.png', { mimeType: 'image/png' });
});

it('resolves when the user closes the print dialog', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error('not completed'), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(phoneAdapters.printHtml('<p></p>')).resolves.toBeUndefined();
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

it('centers the map between the store and the destination', () => {
  renderTranslated(
    <DeliveryMap
      storeCoordinates={{ latitude: 40, longitude: -75 }}
      deliveryCoordinates={{ latitude: 41, longitude: -74 }}
    />,
  );

  expect(screen.UNSAFE_getByType('MapView').props.region).toMatchObject({ latitude: 40.5, longitude: -74.5 });
});
