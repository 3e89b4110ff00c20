import { fileURLToPath } from 'node:url';

export const MEDIA_DIRECTORY = fileURLToPath(new URL('../media', import.meta.url));
export const CONTROL_PAGE_DIRECTORY = fileURLToPath(new URL('../control-page', import.meta.url));
