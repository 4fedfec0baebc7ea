import { TextInput } from 'react-native';

function FakeDateTimeInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export function createFakeAdapters(initialToken) {
  let token = initialToken;
  return {
    serverUrl: 'http://127.0.0.1',
    tokenStorage: {
      readToken: async () => token,
      writeToken: async (newToken) => void (token = newToken),
      deleteToken: async () => void (token = null),
    },
    SheetTextInput: TextInput,
    DateTimeInput: FakeDateTimeInput,
    DeliveryMap: null,
    CodeScanner: null,
    saveFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => 'shareSheet'),
    createUploadBody: jest.fn(async () => new FormData()),
    printHtml: jest.fn(async () => {}),
    getNotificationPermission: jest.fn(async () => 'granted'),
    requestNotificationPermission: jest.fn(async () => 'granted'),
    subscribeToDismissKey: jest.fn(() => () => {}),
  };
}
