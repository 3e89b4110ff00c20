import type { cameras as english } from '../en/cameras';
import type { Translation } from '../translation';

export const cameras: Translation<typeof english> = {};
