import { createContext, use, type ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { Coordinates } from '@/common/api/staffApi.generated';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  onChange(value: string): void;
}

export interface DeliveryMapProps {
  storeCoordinates: Coordinates | null;
  deliveryCoordinates: Coordinates;
}

export interface CodeScannerProps {
  onScan(text: string): void;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** Everything that differs between a phone and a browser. Each entry point hands in its own set. */
export interface Adapters {
  serverUrl: string;
  tokenStorage: TokenStorage;
  SheetTextInput: ComponentType<TextInputProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Null where no map is available; screens then show the address, the distance and "Open in maps". */
  DeliveryMap: ComponentType<DeliveryMapProps> | null;
  /** Null where there is no scanner; screens then take a typed code. */
  CodeScanner: ComponentType<CodeScannerProps> | null;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  saveFile(file: OutputFile): Promise<void>;
  /** Opens the share sheet on a phone, and copies to the clipboard in a browser. Returns which it used. */
  shareText(text: string): Promise<'shareSheet' | 'clipboard'>;
  /** Returns a multipart body with `file` as its part named "file". */
  createUploadBody(file: PickedFile): Promise<FormData>;
  /** Deletes the app's copies of shared and picked files, which can list members. Phones only. */
  deleteTemporaryFiles?(): Promise<void>;
  printHtml(html: string): Promise<void>;
  getNotificationPermission(): Promise<NotificationPermission>;
  requestNotificationPermission(): Promise<NotificationPermission>;
  /** Calls `listener` on Android's back button or the Escape key, latest subscriber only. Returns an unsubscribe function. */
  subscribeToDismissKey(listener: () => void): () => void;
  /** Moves the keyboard focus into a View and keeps it there. Returns a function that releases it. Browsers only. */
  trapFocus?(container: unknown): (() => void) | undefined;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters requires an AdaptersContext provider');
  }
  return adapters;
}
