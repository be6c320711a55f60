import { useLingui } from '@lingui/react/macro';
import type { ArticleStage } from '@property-visit-notes/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Banner, LargeTitle, type Option, Screen, SegmentedControl } from '../../components';
import { useStores } from '../../hooks/useStores';
import { SCREEN_MARGIN, SPACING, useRefreshControlColors } from '../../theme';
import { ArticleList } from './ArticleList';
import { useArticleRefresh } from './useArticleRefresh';

export const AdviceScreen = observer(function AdviceScreen(): ReactNode {
  const { t } = useLingui();
  const colorProps = useRefreshControlColors();
  const { articles } = useStores();
  const { hasFailed, isOnline, isRefreshing, refreshNow } = useArticleRefresh();
  const [stage, setStage] = useState<ArticleStage>('before');
  const stageOptions: Option<ArticleStage>[] = [
    { value: 'before', label: t`Before` },
    { value: 'during', label: t`During` },
    { value: 'after', label: t`After` },
  ];

  return (
    <Screen hasTopInset isScrollable={false}>
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refreshNow} {...colorProps} />
        }
      >
        <LargeTitle title={t`Advice`} />
        <SegmentedControl
          label={t`Stage of the visit`}
          options={stageOptions}
          value={stage}
          onChange={setStage}
        />
        {hasFailed && (
          <Banner
            icon={CloudOff}
            tone="neutral"
            title={
              isOnline
                ? t`Can’t reach the server. Showing the advice saved on this phone.`
                : t`Offline. Showing the advice saved on this phone.`
            }
          />
        )}
        <ArticleList articles={articles.list.filter((article) => article.stage === stage)} />
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});
