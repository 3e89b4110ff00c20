import type { Language } from '../../i18n/language';

/** The HTML of each element of `article-page/template.html`, by its id. */
export type ArticleSections = Record<'hero' | 'heading' | 'story' | 'source' | 'related', string>;

/** From the app to the article page, which sends back only the id of a pressed related story. */
export interface ArticleMessage {
  language: Language;
  /** CSS custom properties, named without the leading dashes. */
  styleProperties: Record<string, string | number>;
  sections: ArticleSections;
}
