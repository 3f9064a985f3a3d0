import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const MAX_EDGE_PIXELS = 1024;
const JPEG_QUALITY = 0.6;
// Before Android 10, launchCameraAsync rejects without WRITE_EXTERNAL_STORAGE, which app.config.js blocks.
const MIN_CAMERA_API_LEVEL = 29;
const LAUNCH_BY_SOURCE = { camera: launchCameraAsync, library: launchImageLibraryAsync };

export function createPhotoPicker() {
  /** source is 'library' or 'camera', which needs the camera permission. Resolves to a data URI, or null on cancel. */
  async function pickPhoto(source) {
    const { canceled, assets } = await LAUNCH_BY_SOURCE[source]({ mediaTypes: 'images' });
    return canceled ? null : encodePhoto(assets[0]);
  }

  return { canUseCamera: Platform.OS !== 'android' || Platform.Version >= MIN_CAMERA_API_LEVEL, pickPhoto };
}

/** Limits the longer edge to MAX_EDGE_PIXELS. Encoding again also drops the EXIF data, including the location. */
async function encodePhoto({ uri, width, height }) {
  const longerEdge = width >= height ? 'width' : 'height';
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize({ [longerEdge]: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { base64, uri: encodedUri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  context.release();
  image.release();
  // Both are copies in the cache directory, and the first still has the EXIF data.
  new File(uri).delete();
  new File(encodedUri).delete();
  return `data:image/jpeg;base64,${base64}`;
}
