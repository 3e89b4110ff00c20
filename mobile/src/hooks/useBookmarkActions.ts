import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MAX_SAVED_ARTICLE_COUNT, type SavedArticle } from '../domain/savedArticle';
import { removeSavedArticle, saveArticle } from '../store/savedArticlesStore';
import { showToast } from '../store/toastStore';

interface BookmarkActions {
  addBookmark: (article: SavedArticle) => Promise<void>;
  removeBookmark: (article: SavedArticle) => Promise<void>;
}

/** Saves and removes articles, and tells the user the outcome. */
export function useBookmarkActions(): BookmarkActions {
  const { t } = useTranslation(['news', 'common', 'network']);
  const navigation = useNavigation();

  async function addBookmark(article: SavedArticle): Promise<void> {
    const result = await saveArticle(article);
    if (result === 'storageFailed') {
      showToast({ message: t('saved.saveFailed') });
    } else if (result === 'limitReached') {
      showToast({
        message: t('saved.limitReached', { limit: MAX_SAVED_ARTICLE_COUNT }),
        action: { label: t('saved.manage'), onPress: () => navigation.navigate('SavedArticles') },
      });
    }
  }

  async function removeBookmark(article: SavedArticle): Promise<void> {
    const result = await removeSavedArticle(article);
    if (result === 'storageFailed') {
      showToast({ message: t('network:storageWriteFailed') });
    } else {
      showToast({
        message: t('saved.removed'),
        action: { label: t('common:undo'), onPress: () => void addBookmark(article) },
      });
    }
  }

  return { addBookmark, removeBookmark };
}
