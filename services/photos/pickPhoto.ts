import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PhotoChoice, PhotoSource, PickedPhoto } from './photoChoice';

const LONGEST_SIDE = 1200;

/** iOS can hand over HEIC, which the server does not read. A PNG stays one, or a logo's clear ground would turn black. */
async function shrink({ uri, width, height, mimeType }: ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.85 });
  context.release();
  image.release();
  // Expo's fetch sends a File in a form, but not React Native's `{ uri }` part.
  return { file: new File(saved.uri), uri: saved.uri };
}

// Before Android 10 the camera also needs storage access, which launching it asks for.
const wasRefused = (error: unknown): boolean => (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';

/** The gallery is the system's own picker, which needs no permission on either platform. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoChoice> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({ mediaTypes: 'images' });
    return assets?.[0] ? await shrink(assets[0]) : 'cancelled';
  } catch (error) {
    if (wasRefused(error)) return 'denied';
    throw error;
  }
}

/** The photo that was taken or chosen after Android had ended the app. */
export async function takePendingPhoto(): Promise<PhotoChoice> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result?.assets?.[0] ? shrink(result.assets[0]) : 'cancelled';
}
