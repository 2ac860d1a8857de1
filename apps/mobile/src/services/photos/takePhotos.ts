import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { newId } from '../ids';
import { photoFiles } from './photoFiles';

export const MAX_PICKED_MB = 40;
const LONGEST_SIDE = 1600;

export type PhotoSource = 'camera' | 'library';
export type PhotoRefusal = 'cameraDenied' | 'notAPicture' | 'tooLarge' | 'noSpace';

interface Taken {
  keys: string[];
  refusal?: PhotoRefusal;
}

/** Drawing the picture anew turns it upright, makes HEIC a JPEG and leaves its location behind. */
async function shrink(uri: string): Promise<string> {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
    image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 })).uri;
}

async function keep(
  email: string,
  asset: ImagePicker.ImagePickerAsset,
): Promise<{ key: string } | { refusal: PhotoRefusal }> {
  if ((asset.fileSize ?? 0) > MAX_PICKED_MB * 1e6) return { refusal: 'tooLarge' };
  const shrunk = await shrink(asset.uri).catch(() => undefined);
  if (!shrunk) return { refusal: 'notAPicture' };
  const key = newId();
  return photoFiles.keep(email, key, shrunk).then(
    () => ({ key }),
    () => ({ refusal: 'noSpace' }),
  );
}

/** One bad file spoils no other. */
async function keepAll(email: string, assets: ImagePicker.ImagePickerAsset[]): Promise<Taken> {
  const taken: Taken = { keys: [] };
  for (const asset of assets) {
    const outcome = await keep(email, asset);
    if ('key' in outcome) taken.keys.push(outcome.key);
    else taken.refusal = outcome.refusal;
  }
  return taken;
}

/** Lets the grower take or choose photos, and keeps them on the device. */
export async function takePhotos(email: string, source: PhotoSource, limit: number): Promise<Taken> {
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { keys: [], refusal: 'cameraDenied' };
    }
    const { assets } = await launch({
      mediaTypes: 'images',
      allowsMultipleSelection: source === 'library',
      selectionLimit: limit,
    });
    return await keepAll(email, assets?.slice(0, limit) ?? []);
  } catch (error) {
    // Android 9 and older ask for storage too, as the camera opens.
    const isDenied = (error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
    return { keys: [], refusal: isDenied ? 'cameraDenied' : 'notAPicture' };
  }
}

/** Keeps what was taken or chosen while Android had stopped the app. */
export async function takeInterruptedPhotos(email: string, limit: number): Promise<Taken> {
  const picked = await ImagePicker.getPendingResultAsync();
  return keepAll(email, (picked && 'assets' in picked && picked.assets?.slice(0, limit)) || []);
}
