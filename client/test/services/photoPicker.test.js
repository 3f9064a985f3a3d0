import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createPhotoPicker } from '../../src/services/photoPicker';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPickedPhoto(launchPicker, size) {
  const image = { saveAsync: jest.fn().mockResolvedValue({ base64: 'AAAA' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic', ...size }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('encodes a library photo as a compressed JPEG data URI', async () => {
  const { image } = mockPickedPhoto(launchImageLibraryAsync, { width: 4000, height: 3000 });

  const dataUri = await createPhotoPicker().pickPhoto('library');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.6, base64: true });
  expect(dataUri).toBe('data:image/jpeg;base64,AAAA');
});

test.each([
  [{ width: 4000, height: 3000 }, { width: 1024 }],
  [{ width: 3000, height: 4000 }, { height: 1024 }],
])('limits the longer edge of a camera photo of %j', async (size, expectedSize) => {
  const { context } = mockPickedPhoto(launchCameraAsync, size);

  await createPhotoPicker().pickPhoto('camera');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  const { context } = mockPickedPhoto(launchImageLibraryAsync, { width: 640, height: 480 });

  await createPhotoPicker().pickPhoto('library');

  expect(context.resize).not.toHaveBeenCalled();
});

test('resolves to null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoPicker().pickPhoto('library')).toBeNull();
});
