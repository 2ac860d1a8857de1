import { fileURLToPath } from 'node:url';

// The packaged bundle lies in `apps/server/dist`, as deep as this file, so these hold there too.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_FOLDER = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
export const PICTURE_CONVERTER = fileURLToPath(new URL('./convertPicture.mjs', import.meta.url));
export const GROUND_FILE = fileURLToPath(new URL('../ground.br', import.meta.url));
