import { useEffect, useMemo, useReducer, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Story } from '../../domain/savedArticle';
import { useRelatedArticles } from '../../hooks/useArticles';
import { useHeroImageUri } from '../../hooks/useHeroImageUri';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/Services';
import type { WebViewHandle } from '../../services/webView/WebView';
import { useReaderStore } from '../../store/readerStore';
import { TEXT_VARIANTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import articlePage from './articlePage.html';
import { renderArticleSections } from './articleSections';

const PAGE_SOURCE = { asset: articlePage };
const EXTERNAL_URL = /^(https?|mailto|tel):/i;

interface ArticleReaderProps {
  article: Story;
  onOpenArticle: (id: string) => void;
}

/** One WebView scrolls the whole article, because a very tall one goes blank on Android. */
export function ArticleReader({ article, onOpenArticle }: ArticleReaderProps): ReactElement {
  const { WebView } = useServices();
  const openLink = useOpenLink();
  const language = useLanguage();
  const { colors } = useTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const systemScale = Math.min(useWindowDimensions().fontScale, TEXT_VARIANTS.body.maxScale);
  const textScale = useReaderStore((state) => state.textScale) * systemScale;

  const [now] = useState(() => new Date());
  const heroImageUri = useHeroImageUri(article);
  const relatedArticles = useRelatedArticles(article.id).data;
  const sections = useMemo(
    () => renderArticleSections({ article, heroImageUri, relatedArticles, language, now }),
    [article, heroImageUri, relatedArticles, language, now],
  );

  const webViewRef = useRef<WebViewHandle>(null);
  const [loadCount, countLoad] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (loadCount > 0) {
      const styleProperties = { ...colors, textScale, bottomInset: `${bottomInset}px` };
      webViewRef.current?.postMessage(JSON.stringify({ language, styleProperties, sections }));
    }
  }, [loadCount, language, colors, textScale, bottomInset, sections]);

  function openExternalLink(url: string): void {
    if (EXTERNAL_URL.test(url)) {
      openLink(url);
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={PAGE_SOURCE}
      accessibilityLabel={article.title}
      onLoad={countLoad}
      onMessage={onOpenArticle}
      onLinkPress={openExternalLink}
    />
  );
}
