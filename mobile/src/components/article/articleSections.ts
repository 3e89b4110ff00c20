import { joinDetails } from '../../domain/details';
import { escapeHtml, estimateReadingMinutes } from '../../domain/html';
import type { Story } from '../../domain/savedArticle';
import { convertToUpperCase } from '../../i18n/convertToUpperCase';
import { createFormatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import type { ArticleSections } from './articleMessages';

interface ArticleContent {
  article: Story;
  heroImageUri: string | null | undefined;
  relatedArticles?: Story[];
  language: Language;
  now: Date;
}

function renderImage(uri: string | null | undefined, className: string): string {
  return uri ? `<img class="${className}" src="${escapeHtml(uri)}" alt="">` : '';
}

function renderBadge(label: string, className = ''): string {
  return label ? `<span class="badge ${className}">${escapeHtml(label)}</span>` : '';
}

function renderHeading({ article, language, now }: ArticleContent): string {
  const t = i18n.getFixedT(language, 'news');
  const byline = joinDetails(
    article.author && `<strong>${escapeHtml(article.author)}</strong>`,
    `<span>${createFormatter(language).formatDayAndTime(article.publishedAt, now)}</span>`,
    `<span>${t('article.readingTime', { minutes: estimateReadingMinutes(article.bodyHtml) })}</span>`,
  );
  return `
    <div class="badges">
      ${article.isBreaking ? renderBadge(t('breaking'), 'breaking') : ''}
      ${renderBadge(article.category)}
    </div>
    <h1 class="headline">${escapeHtml(article.title)}</h1>
    <p class="byline">${byline}</p>`;
}

function renderRelatedArticles({ relatedArticles = [], language, now }: ArticleContent): string {
  if (relatedArticles.length === 0) {
    return '';
  }
  const { formatRelativeTime } = createFormatter(language);
  const cards = relatedArticles.map(
    ({ id, title, category, publishedAt, imageUrl }) => `
      <button class="card" value="${escapeHtml(id)}">
        <span class="card-text">
          <span class="card-title">${escapeHtml(title)}</span>
          <span class="card-details">
            <strong>${escapeHtml(convertToUpperCase(category))}</strong>
            ${formatRelativeTime(publishedAt, now)}
          </span>
        </span>
        ${renderImage(imageUrl, 'card-image')}
      </button>`,
  );
  return `<h2>${i18n.t('news:article.related', { lng: language })}</h2>${cards.join('')}`;
}

/** Escapes all content except `bodyHtml`, which the server has sanitised. */
export function renderArticleSections(content: ArticleContent): ArticleSections {
  const { article, heroImageUri, language } = content;
  const websiteLabel = i18n.t('news:article.openWebsite', { lng: language });
  return {
    hero: renderImage(heroImageUri, 'hero'),
    heading: renderHeading(content),
    story: article.bodyHtml,
    source: `<a class="website" href="${escapeHtml(article.url)}">${websiteLabel}</a>`,
    related: renderRelatedArticles(content),
  };
}
