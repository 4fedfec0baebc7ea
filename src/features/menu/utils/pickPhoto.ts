import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PickedFile } from '@/src/adapters/adapters';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

export type PhotoSource = 'camera' | 'library';

type PickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' };

/** The conversion shortens the upload, and the server cannot decode HEIC. */
async function resizeToJpeg({ uri, width, height }: ImagePickerAsset): Promise<PickedFile> {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    manipulation.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await manipulation.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: result.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** The system's photo picker needs no permission, so only the camera can be denied. */
export async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
  return asset ? { status: 'picked', file: await resizeToJpeg(asset) } : { status: 'cancelled' };
}
