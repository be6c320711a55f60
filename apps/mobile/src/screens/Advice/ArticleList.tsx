import { useLingui } from '@lingui/react/macro';
import type { Article } from '@property-visit-notes/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  IconTile,
  Illustration,
  ListGroup,
  ListRow,
  Text,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../theme';
import { getArticleArtwork } from '../Article/articleArtwork';
import { extractSummary } from '../Article/markdown';
import { useReadingTime } from '../Article/useReadingTime';

export function ArticleList({ articles }: { articles: readonly Article[] }): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const [featuredArticle, ...otherArticles] = articles;

  function openArticle({ id }: Article): void {
    navigation.push({ pathname: '/articles/[articleId]', params: { articleId: id } });
  }

  if (!featuredArticle) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t`No advice for this stage yet`}
        description={t`Choose another stage, or pull down to check for new articles.`}
      />
    );
  }
  return (
    <>
      <FeaturedArticle article={featuredArticle} onOpen={openArticle} />
      {otherArticles.length > 0 && (
        <ListGroup>
          {otherArticles.map((article) => (
            <ArticleRow key={article.id} article={article} onOpen={openArticle} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

interface ArticleItemProps {
  article: Article;
  onOpen: (article: Article) => void;
}

function FeaturedArticle({ article, onOpen }: ArticleItemProps): ReactNode {
  const summary = useMemo(() => extractSummary(article.bodyMarkdown), [article]);
  const readingTime = useReadingTime(article);
  return (
    <Card isPadded={false} onPress={() => onOpen(article)}>
      <Illustration name={getArticleArtwork(article).illustration} style={styles.illustration} />
      <View style={styles.texts}>
        <Text variant="heading">{article.title}</Text>
        {summary !== '' && (
          <Text variant="label" weight="regular" color="textSecondary">
            {summary}
          </Text>
        )}
        <Text variant="caption" weight="medium" color="primary">
          {readingTime}
        </Text>
      </View>
    </Card>
  );
}

function ArticleRow({ article, onOpen }: ArticleItemProps): ReactNode {
  const readingTime = useReadingTime(article);
  return (
    <ListRow
      title={article.title}
      subtitle={readingTime}
      leading={<IconTile icon={getArticleArtwork(article).icon} />}
      onPress={() => onOpen(article)}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: 2.2 },
  texts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
