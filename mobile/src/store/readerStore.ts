import * as v from 'valibot';

import { createPersistedStore } from '../services/storage/persistedStore';

export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5] as const;
export type TextScale = (typeof TEXT_SCALES)[number];

export const useReaderStore = createPersistedStore({
  key: 'reader',
  version: 1,
  schema: v.object({ textScale: v.picklist(TEXT_SCALES) }),
  initialState: { textScale: 1 },
});

export function setTextScale(textScale: TextScale): void {
  useReaderStore.setState({ textScale });
}
