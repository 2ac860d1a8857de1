// In place of expo-image-picker and expo-image-manipulator.
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

let taken = 0;
let pending = null;

/** What the picker answers for so many photos. */
export const picked = (count = 1) => ({
  canceled: false,
  assets: Array.from({ length: count }, () => ({ uri: `file:///picker/${++taken}.heic` })),
});

/** What Android holds for the next start, having stopped the app behind the camera. */
export const holdResult = (result) => void (pending = result);

export const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => picked()),
  launchImageLibraryAsync: jest.fn(async () => picked()),
  // It is handed over once, and only by Android.
  getPendingResultAsync: async () => {
    const result = Platform.OS === 'android' ? pending : null;
    pending = null;
    return result;
  },
};

async function saveAsync() {
  const shrunk = new File(Paths.cache, `shrunk-${++taken}.jpg`);
  shrunk.write('JPEG bytes');
  return shrunk;
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({ renderAsync: async () => ({ width: 800, height: 600, saveAsync }) }),
  },
};
