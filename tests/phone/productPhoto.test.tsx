import { camera, PHONE_PHOTO } from './fakeCamera';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';
import { pickPhoto } from '../../services/photos/pickPhoto';
import { startApp, syncNow, withServer } from './startApp';

const backend = withServer();
const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));

// Like the real File, it is something that fetch can put in a form.
class PictureFile extends File {
  constructor(uri) {
    super([readFileSync('assets/favicon.png')], uri.split('/').pop());
  }
}
beforeEach(() => void (require('expo-file-system').File = PictureFile));

async function typeProduct(owner) {
  await startApp(owner);
  await press('tab', /^More/);
  await press('button', /^Products/);
  await press('button', 'Add product');
  const typed = { Name: 'Onyx', Code: 'OB-6', 'Width (mm)': '600', 'Height (mm)': '600', 'Tiles per box': '4', 'Rate (INR)': '900' };
  for (const [label, text] of Object.entries(typed)) await fireEventAsync.changeText(screen.getByLabelText(label), text);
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
  await screen.findByRole('button', { name: 'Remove' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  expect(camera.saved).toEqual([{ width: 900, height: 1200, format: 'jpeg' }]);
  expect(await savedProducts(owner)).toMatchObject([{ imageUrl: expect.stringMatching(/^\/images\//) }]);
});

test('with the camera denied, a note leads to the settings and the product saves without a photo', async () => {
  const { owner } = await backend.openShop();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  camera.allowsCamera = false;
  await typeProduct(owner);
  await press('button', 'Camera');
  await screen.findByText(/^Camera access is off/);
  await press('button', 'Open settings');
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
