import { useLingui } from '@lingui/react/macro';
import type { Article } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, Screen, Text } from '../../components';
import { useStores } from '../../hooks/useStores';
import { useFormatters } from '../../i18n/formatters';
import { RADIUS, SPACING } from '../../theme';
import { MissingScreen } from '../shared/MissingScreen';
import { ScreenHeader } from '../shared/ScreenHeader';
import { getArticleArtwork } from './articleArtwork';
import { MarkdownBody } from './MarkdownBody';
import { useReadingTime } from './useReadingTime';

export const ArticleScreen = observer(function ArticleScreen({
  articleId,
}: {
  articleId: string;
}): ReactNode {
  const { t } = useLingui();
  const article = useStores().articles.getArticle(articleId);
  if (article) return <ArticleReader article={article} />;

  return (
    <MissingScreen
      title={t`This article is not available`}
      description={t`It was withdrawn, or the link is out of date.`}
      exitLabel={t`Back to the advice`}
      exitHref="/advice"
    />
  );
});

function ArticleReader({ article }: { article: Article }): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const readingTime = useReadingTime(article);
  const titlesByStage = {
    before: t`Before the visit`,
    during: t`During the visit`,
    after: t`After the visit`,
  };

  return (
    <Screen>
      <ScreenHeader title={titlesByStage[article.stage]} />
      <Illustration name={getArticleArtwork(article).illustration} style={styles.illustration} />
      <View style={styles.column}>
        <Text variant="caption" weight="medium" color="textSecondary">
          {readingTime} · {formatLongDate(article.publishedAt)}
        </Text>
        <Text role="heading" variant="largeTitle">
          {article.title}
        </Text>
        <MarkdownBody markdown={article.bodyMarkdown} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { aspectRatio: 2, borderRadius: RADIUS.card },
  column: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
