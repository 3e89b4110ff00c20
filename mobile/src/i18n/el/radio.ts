import type { radio as english } from '../en/radio';
import type { Translation } from '../translation';

export const radio: Translation<typeof english> = {};
