import { setStyleProperties } from '../page-shared/styleProperties';

window.addEventListener('message', ({ data }: MessageEvent<string>) => {
  setStyleProperties(JSON.parse(data));
});
