import { setStyleProperties } from '../page-shared/styleProperties';
import type { ArticleMessage } from '../src/components/article/articleMessages';

// Looked up before the story is inserted, because its HTML may use the same ids.
const sectionElements = [...document.querySelectorAll('body [id]')];
let renderedSections: Record<string, string> = {};

/** Replacing only the sections that changed keeps the reader's scroll position. */
function renderSections(sections: Record<string, string>): void {
  for (const element of sectionElements) {
    if (sections[element.id] !== renderedSections[element.id]) {
      element.innerHTML = sections[element.id] ?? '';
    }
  }
  renderedSections = sections;
}

window.addEventListener('message', ({ data }: MessageEvent<string>) => {
  const { language, styleProperties, sections } = JSON.parse(data) as ArticleMessage;
  document.documentElement.lang = language;
  setStyleProperties(styleProperties);
  renderSections(sections);
});

document.getElementById('related')?.addEventListener('click', ({ target }) => {
  const card = target instanceof Element && target.closest('button');
  if (card) {
    window.ReactNativeWebView.postMessage(card.value);
  }
});

function hideFailedMedia({ target }: Event): void {
  if (target instanceof HTMLElement) {
    target.hidden = true;
  }
}

document.addEventListener('error', hideFailedMedia, { capture: true });
