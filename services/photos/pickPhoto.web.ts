import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoChoice, PhotoSource } from './photoChoice';

/** A browser's file chooser needs no permission. The file goes as it is, and the server shrinks it. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoChoice> {
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({ mediaTypes: 'images' });
  const [asset] = assets ?? [];
  return asset?.file ? { file: asset.file, uri: asset.uri } : 'cancelled';
}

/** A page stays open behind its file chooser. */
export const takePendingPhoto = (): Promise<PhotoChoice> => Promise.resolve('cancelled');
