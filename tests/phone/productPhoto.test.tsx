import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { pickPhoto } from '../../services/photos/pickPhoto';
import { camera, PHONE_PHOTO } from './fakeCamera';
import { startApp, syncNow, withServer } from './startApp';

const backend = withServer();
async function press(text) {
  const target = await screen.findByText(text);
  await act(async () => fireEvent.press(target));
}

// The real File is no Blob, and Expo's fetch reads it through `bytes`.
class MockFile {
  size = 2_000;
  constructor(uri) {
    this.name = uri.split('/').pop();
  }
  bytes = async () => readFileSync('assets/favicon.png');
}
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    exists = false;
  },
  get File() {
    return MockFile;
  },
}));

// Forms are built and encoded by the code that does it on a phone.
globalThis.FormData = jest.requireActual('expo/src/winter/FormData').installFormDataPatch(PhoneFormData);
const plainFetch = globalThis.fetch;
globalThis.fetch = async (address, request) => {
  if (!(request?.body instanceof FormData)) return plainFetch(address, request);
  const { body, boundary } = await convertFormDataAsync(request.body);
  return plainFetch(address, {
    ...request,
    body,
    headers: { ...request.headers, 'content-type': `multipart/form-data; boundary=${boundary}` },
  });
};

async function typeProduct(owner) {
  await startApp(owner);
  await press('More');
  await press('Products');
  await press('Add product');
  const typed = { Name: 'Onyx', Code: 'OB-6', 'Width (mm)': '600', 'Height (mm)': '600', 'Tiles per box': '4', 'Rate (INR)': '900' };
  for (const [label, text] of Object.entries(typed)) await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

async function savedProducts(owner) {
  await press('Save');
  await screen.findByText('Onyx saved');
  await syncNow();
  return owner.list('/products');
}

test('a camera photo is shrunk, made a JPEG, uploaded and saved with the product', async () => {
  const { owner } = await backend.openShop();
  await typeProduct(owner);
  await press('Camera');
  await screen.findByText('Remove');
  expect(camera.saved).toEqual([{ width: 900, height: 1200, format: 'jpeg' }]);
  expect(await savedProducts(owner)).toMatchObject([{ imageUrl: expect.stringMatching(/^\/images\//) }]);
});

test('with the camera denied, a note leads to the settings and the product saves without a photo', async () => {
  const { owner } = await backend.openShop();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  camera.allowsCamera = false;
  await typeProduct(owner);
  await press('Camera');
  await screen.findByText(/^Camera access is off/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(await savedProducts(owner)).toMatchObject([{ name: 'Onyx', imageUrl: null }]);
});

test('the gallery asks for nothing, and a small PNG keeps its size and its clear ground', async () => {
  camera.asset = { ...PHONE_PHOTO, width: 400, height: 120, mimeType: 'image/png' };
  expect(await pickPhoto('gallery')).toMatchObject({ uri: 'file:///cache/ImageManipulator/shrunk.png' });
  expect(camera).toMatchObject({ prompts: 0, saved: [{ width: 400, height: 120, format: 'png' }] });
});

test('backing out is not a failure, and an old Android’s storage refusal is a denial', async () => {
  camera.asset = null;
  expect(await pickPhoto('camera')).toBe('cancelled');
  camera.allowsStorage = false;
  expect(await pickPhoto('camera')).toBe('denied');
});
