import { screen, waitFor } from '@testing-library/react-native';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { readFileSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { pickPhoto } from '../../services/photos/pickPhoto';
import { smallCopyOf } from '../../utils/images';
import { acceptLink, uniqueEmail } from '../support/openShop';
import { camera, PHONE_PHOTO } from './fakeCamera';
import { phone } from './fakePhone';
import { press, restartApp, runningServices, startApp, syncNow, type, withServer } from './startApp';

const backend = withServer();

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
  await press('tab', 'More');
  await press('button', /^Products/);
  await press('button', 'Add product');
  const typed = { Name: 'Onyx', Code: 'OB-6', 'Width (mm)': '600', 'Height (mm)': '600', 'Tiles per box': '4', 'Rate (INR)': '900' };
  for (const [label, text] of Object.entries(typed)) await type(label, text);
}

async function savedProducts(owner) {
  await press('button', 'Save');
  await screen.findByText('Onyx saved');
  await syncNow();
  return owner.list('/products');
}

test('a camera photo is shrunk, made a JPEG, uploaded and saved with the product', async () => {
  const { owner } = await backend.openShop();
  await typeProduct(owner);
  await press('button', 'Camera');
  await screen.findByText('Remove');
  expect(camera.saved).toEqual([{ width: 900, height: 1200, format: 'jpeg' }]);
  expect(await savedProducts(owner)).toMatchObject([{ imageUrl: expect.stringMatching(/^\/images\//) }]);
});

test('with the camera denied, a note leads to the settings and the product saves without a photo', async () => {
  const { owner } = await backend.openShop();
  camera.allowsCamera = false;
  await typeProduct(owner);
  await press('button', 'Camera');
  await screen.findByText(/^Camera access is off/);
  await press('button', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await savedProducts(owner)).toMatchObject([{ name: 'Onyx', imageUrl: null }]);
});

if (Platform.OS === 'android') {
  async function endAppBehindCamera() {
    camera.endsApp = true;
    await press('button', 'Camera');
    await waitFor(() => expect(camera.isOpen).toBe(true));
    await restartApp();
  }

  test('when Android ends the app behind the camera, the form comes back with its text and the photo, once', async () => {
    const { owner } = await backend.openShop();
    await typeProduct(owner);
    await endAppBehindCamera();
    await screen.findByText('Remove');
    expect(await savedProducts(owner)).toMatchObject([{ name: 'Onyx', widthMm: 600, imageUrl: expect.stringMatching(/^\/images\//) }]);
    await restartApp();
    await syncNow();
    expect(screen.queryByLabelText('Code')).toBeNull();
  });

  test('backing out of that camera brings back the text alone, still guarded against leaving', async () => {
    await typeProduct((await backend.openShop()).owner);
    camera.asset = null;
    await endAppBehindCamera();
    await screen.findByDisplayValue('Onyx');
    await press('button', 'Back');
    await screen.findByRole('button', { name: 'Discard' });
    expect(screen.queryByText('Remove')).toBeNull();
  });

  test('Business Setup, which comes before the tabs, keeps its text and logo too', async () => {
    const { server } = backend;
    const { email, password } = await acceptLink(server.url, await server.cli('invite-owner', uniqueEmail('meera')), 'Meera Shah');
    await startApp();
    await runningServices().session.signIn(server.url, { email, password });
    await type('Business name', 'Kaveri Tiles');
    await endAppBehindCamera();
    await screen.findByText('Remove');
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Kaveri Tiles');
  });
}

test('a picture whose download was cut off is neither shown nor kept, nor is one that an earlier release kept', async () => {
  const { owner } = await backend.openShop();
  const url = smallCopyOf(await owner.uploadImage(readFileSync('assets/icon.png')));
  const picture = () => runningServices().queries.fetchQuery(runningServices().session.current.answers.image(url));
  const storedKey = () => [...phone.storage.values.keys()].find(key => key.includes(url));
  await startApp(owner);
  phone.cutsPictures = true;
  await expect(picture()).rejects.toThrow('needs a connection');

  phone.cutsPictures = false;
  const whole = await picture();
  await waitFor(() => expect(storedKey()).toBeDefined());
  await phone.storage.set(storedKey(), phone.storage.dump()[storedKey()].replace(whole, whole.slice(0, -400)));
  await restartApp();
  expect(await picture()).toBe(whole);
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
