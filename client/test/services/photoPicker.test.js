import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { createPhotoPicker } from '../../src/services/photoPicker';

jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPickedPhoto(launchPicker, size) {
  const cachedFiles = ['picked.heic', 'encoded.jpg'].map((fileName) => new File(Paths.cache, fileName));
  cachedFiles.forEach((file) => file.write('photo'));
  const [pickedFile, encodedFile] = cachedFiles;
  const image = {
    saveAsync: jest.fn().mockResolvedValue({ base64: 'AAAA', uri: encodedFile.uri }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: pickedFile.uri, ...size }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, cachedFiles };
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

test('leaves no copy of the photo in the cache', async () => {
  const { cachedFiles } = mockPickedPhoto(launchImageLibraryAsync, { width: 640, height: 480 });

  await createPhotoPicker().pickPhoto('library');

  expect(cachedFiles.map((file) => file.exists)).toEqual([false, false]);
});

describe('canUseCamera', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [false, 'android', 28],
    [true, 'android', 29],
    [true, 'ios', '16.4'],
  ])('is %s on %s with Platform.Version %s', (expected, platformName, version) => {
    jest.replaceProperty(Platform, 'OS', platformName);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(createPhotoPicker().canUseCamera).toBe(expected);
  });
});
