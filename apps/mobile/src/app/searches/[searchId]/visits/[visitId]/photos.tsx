import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoViewerScreen } from '../../../../../screens/PhotoViewer/PhotoViewerScreen';

export default function PhotoViewerRoute(): ReactNode {
  const {
    searchId,
    visitId,
    index = '',
  } = useLocalSearchParams<{ searchId: string; visitId: string; index?: string }>();
  return (
    <PhotoViewerScreen
      searchId={searchId}
      visitId={visitId}
      initialIndex={Number.parseInt(index, 10) || 0}
    />
  );
}
