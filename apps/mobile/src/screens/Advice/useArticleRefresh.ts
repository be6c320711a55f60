import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

interface ArticleRefresh {
  /** True when the last refresh got no list from the server. */
  hasFailed: boolean;
  isOnline: boolean;
  /** True only during `refreshNow`: an automatic refresh shows no spinner. */
  isRefreshing: boolean;
  refreshNow: () => void;
}

/** Refreshes the articles when the screen is shown and when the connection or language changes. */
export function useArticleRefresh(): ArticleRefresh {
  const { articles, device } = useStores();
  const { deviceStatus } = useServices();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const [isOnline, setIsOnline] = useState(true);

  async function refreshArticles(signal: AbortSignal): Promise<void> {
    const result = await articles.refreshList(signal);
    setHasFailed(!result.ok);
  }
  const manualRefresh = useAsyncAction(refreshArticles);
  const automaticRefresh = useAsyncAction(refreshArticles);
  const refreshAutomatically = useEffectEvent(automaticRefresh.run);

  useEffect(() => {
    if (!isFocused) return;
    // The listener is also called once after subscribing.
    return deviceStatus.subscribeToConnection((isConnected) => {
      setIsOnline(isConnected);
      refreshAutomatically();
    });
  }, [deviceStatus, isFocused, device.locale]);

  return {
    hasFailed,
    isOnline,
    isRefreshing: manualRefresh.isPending,
    refreshNow: manualRefresh.run,
  };
}
