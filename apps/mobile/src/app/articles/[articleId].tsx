import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ArticleScreen } from '../../screens/Article/ArticleScreen';

export default function ArticleRoute(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  return <ArticleScreen articleId={articleId} />;
}
