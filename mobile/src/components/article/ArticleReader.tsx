import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import articlePage from '../../../article-page/dist/article.html';
import type { Story } from '../../domain/savedArticle';
import { useRelatedArticles } from '../../hooks/useArticles';
import { useHeroImageUri } from '../../hooks/useHeroImageUri';
import { useOpenLink } from '../../hooks/useOpenLink';
import { usePageMessage } from '../../hooks/usePageMessage';
import { useLanguage } from '../../i18n/useLanguage';
import { getCorrectedTime } from '../../services/clock';
import { useServices } from '../../services/Services';
import { useReaderStore } from '../../store/readerStore';
import { TEXT_VARIANTS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { ArticleMessage } from './articleMessages';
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

  const [now] = useState(getCorrectedTime);
  const heroImageUri = useHeroImageUri(article);
  const relatedArticles = useRelatedArticles(article.id).data;
  const serializedMessage = useMemo(() => {
    const message: ArticleMessage = {
      language,
      styleProperties: { ...colors, textScale, bottomInset: `${bottomInset}px` },
      sections: renderArticleSections({ article, heroImageUri, relatedArticles, language, now }),
    };
    return JSON.stringify(message);
  }, [article, heroImageUri, relatedArticles, language, now, colors, textScale, bottomInset]);
  const { webViewRef, onLoad } = usePageMessage(serializedMessage);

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
      onLoad={onLoad}
      onMessage={onOpenArticle}
      onLinkPress={openExternalLink}
    />
  );
}
