import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, LargeTitle, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { NextVisitBanner } from '../shared/NextVisitBanner';
import { SyncBanner } from '../shared/SyncBanner';
import { useSyncRefreshControl } from '../shared/useSyncRefreshControl';
import { NoSearches } from './NoSearches';
import { SearchCard } from './SearchCard';

export const SearchesScreen = observer(function SearchesScreen(): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const refreshControl = useSyncRefreshControl();
  const { searches } = useStores().notebook;
  const createSearch = (): void => navigation.push('/searches/new');
  const joinSearch = (): void => navigation.push('/join');

  if (searches.length === 0) {
    return (
      <Screen hasTopInset>
        <LargeTitle title={t`Searches`} />
        <SyncBanner />
        <NoSearches onCreate={createSearch} onJoin={joinSearch} />
      </Screen>
    );
  }

  return (
    <Screen hasTopInset isScrollable={false}>
      <FlashList
        data={searches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SearchCard search={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <LargeTitle title={t`Searches`}>
              <Button isCompact variant="outline" label={t`Join`} onPress={joinSearch} />
              <Button isCompact icon={Plus} label={t`New search`} onPress={createSearch} />
            </LargeTitle>
            <SyncBanner />
            <NextVisitBanner visits={searches.flatMap(({ visits }) => visits.all)} />
          </View>
        }
        // Otherwise a search inserted first would be out of view, above the anchored one.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingTop: SPACING.md },
});
