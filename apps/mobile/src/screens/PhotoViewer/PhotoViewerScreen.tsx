import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ThemeProvider } from '../../theme';
import { VisitGuard } from '../shared/VisitGuard';
import { PhotoViewer } from './PhotoViewer';

interface PhotoViewerScreenProps {
  searchId: string;
  visitId: string;
  initialIndex: number;
}

export function PhotoViewerScreen({ initialIndex, ...ids }: PhotoViewerScreenProps): ReactNode {
  return (
    <VisitGuard {...ids}>
      {(search, visit) => (
        <ThemeProvider appearance="dark">
          <StatusBar style="light" />
          <PhotoViewer search={search} visit={visit} initialIndex={initialIndex} />
        </ThemeProvider>
      )}
    </VisitGuard>
  );
}
