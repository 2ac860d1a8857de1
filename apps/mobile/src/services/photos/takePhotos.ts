import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { newId } from '../ids';
import { photoFiles } from './photoFiles';

export const MAX_PICKED_MB = 40;
const LONGEST_SIDE = 1600;

export type PhotoSource = 'camera' | 'library';
type Refusal = 'cameraDenied' | 'notAPicture' | 'tooLarge' | 'noSpace';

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
): Promise<{ key: string } | { refusal: Refusal }> {
  if ((asset.fileSize ?? 0) > MAX_PICKED_MB * 1e6) return { refusal: 'tooLarge' };
  const shrunk = await shrink(asset.uri).catch(() => undefined);
  if (!shrunk) return { refusal: 'notAPicture' };
  const key = newId();
  return photoFiles.keep(email, key, shrunk).then(
    () => ({ key }),
    () => ({ refusal: 'noSpace' }),
  );
}

/** Lets the grower take or choose photos and keeps them on the device. One bad file spoils no other. */
export async function takePhotos(
  email: string,
  source: PhotoSource,
  limit: number,
): Promise<{ keys: string[]; refusal?: Refusal }> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { keys: [], refusal: 'cameraDenied' };
  }
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const picked = await launch({
    mediaTypes: 'images',
    allowsMultipleSelection: source === 'library',
    selectionLimit: limit,
  }).catch(() => undefined);
  if (!picked) return { keys: [], refusal: 'notAPicture' };
  const keys: string[] = [];
  let refusal: Refusal | undefined;
  for (const asset of picked.assets?.slice(0, limit) ?? []) {
    const outcome = await keep(email, asset);
    if ('key' in outcome) keys.push(outcome.key);
    else refusal = outcome.refusal;
  }
  return { keys, refusal };
}
