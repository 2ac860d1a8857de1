import sharp from 'sharp';

export const aPicture = (width = 40, height = 20, background = 'green') =>
  sharp({ create: { width, height, channels: 3, background } });

export function photoForm(file: Buffer, key?: string): FormData {
  const form = new FormData();
  if (key) form.append('key', key);
  form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
