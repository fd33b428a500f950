import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Returns the picker's result for a selection of `fileNames`. */
export function buildPickerResult(...fileNames) {
  return { canceled: false, assets: fileNames.map((fileName) => ({ uri: `file:///${fileName}` })) };
}

/**
 * Decodes any file but a ".txt" as a 48-megapixel portrait photo. The saved URI records the
 * conversion, as in "file:///bear.heic.1200x1600.jpeg".
 */
function createManipulatorContext(uri) {
  let size = { width: 6000, height: 8000 };
  const context = {
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
      return context;
    },
    async renderAsync() {
      if (uri.endsWith('.txt')) throw new Error(`could not load the image at ${uri}`);
      const { width, height } = size;
      const saveAsync = async ({ format }) => ({ uri: `${uri}.${width}x${height}.${format}` });
      return { width, height, saveAsync, release() {} };
    },
    release() {},
  };
  return context;
}

beforeEach(() => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult('camera.heic'));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
});
