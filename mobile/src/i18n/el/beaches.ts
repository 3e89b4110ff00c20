import type { beaches as english } from '../en/beaches';
import type { Translation } from '../translation';

export const beaches: Translation<typeof english> = {};
