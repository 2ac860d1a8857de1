/** The server cuts the small ones from the middle of a photo: a thumbnail for lists, a banner for the top of a page. */
export const PHOTO_SIZES = ['full', 'thumbnail', 'banner'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type SmallSize = Exclude<PhotoSize, 'full'>;

export const photoPath = (key: string, size: PhotoSize): string =>
  size === 'full' ? `/media/${key}` : `/media/${key}/${size}`;

/** What a copy is stored under, on the server and on a device. */
export const copyName = (key: string, size: PhotoSize): string => (size === 'full' ? key : `${key}.${size}`);
