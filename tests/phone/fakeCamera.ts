// expo-image-picker and expo-image-manipulator, behaving as their native sources say. Import it before the app.
import { Platform } from 'react-native';
import { answeringLate } from './answerLate';
import { nativePause } from './fakePhone';

export const PHONE_PHOTO = { uri: 'file:///cache/ImagePicker/tile.heic', width: 3024, height: 4032, mimeType: 'image/heic' };

const fresh = () => ({
  allowsCamera: true,
  /** Android 9 and older also ask for storage when the camera is launched. */
  allowsStorage: true,
  granted: false,
  prompts: 0,
  /** Null if the user backs out. */
  asset: PHONE_PHOTO as typeof PHONE_PHOTO | null,
  /** Android ends the app while the picker is in front: the call never answers, and its result waits for the next start. */
  endsApp: false,
  isOpen: false,
  pendingResult: null,
  /** What the manipulator wrote. */
  saved: [] as { width: number; height: number; format: string }[],
});

export const camera = fresh();
beforeEach(() => void Object.assign(camera, fresh()));

const coded = (code: string) => Object.assign(new Error(code), { code });

function result() {
  const answer = { canceled: !camera.asset, assets: camera.asset && [camera.asset] };
  if (!camera.endsApp) return answer;
  Object.assign(camera, { isOpen: true, pendingResult: camera.asset && answer });
  return new Promise(() => undefined);
}

const picker = {
  async requestCameraPermissionsAsync() {
    camera.prompts++;
    camera.granted = camera.allowsCamera;
    return { granted: camera.granted };
  },
  async launchCameraAsync() {
    if (Platform.OS === 'ios' && !camera.granted) throw coded('ERR_MISSING_CAMERA_PERMISSION');
    if (!camera.allowsCamera || !camera.allowsStorage) throw coded('ERR_USER_REJECTED_PERMISSIONS');
    return result();
  },
  launchImageLibraryAsync: async () => result(),
  async getPendingResultAsync() {
    const { pendingResult } = camera;
    camera.pendingResult = null;
    return pendingResult;
  },
};
const mockPicker = answeringLate(picker, nativePause);

function mockManipulate() {
  let { width, height } = camera.asset;
  const saveAsync = async ({ format }) => {
    camera.saved.push({ width, height, format });
    return { uri: `file:///cache/ImageManipulator/shrunk.${format}`, width, height };
  };
  return {
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    renderAsync: async () => ({ saveAsync, release: () => undefined }),
    release: () => undefined,
  };
}

jest.mock('expo-image-picker', () => mockPicker);
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: mockManipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } }));
