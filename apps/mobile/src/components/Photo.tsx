import { Image, type ImageContentFit } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

const FADE_DURATION_MS = 120;

export interface PhotoProps {
  /** Null shows the placeholder. `cacheKey` identifies the file, whose URI can change. */
  source: { uri: string; cacheKey: string } | null;
  /** Read by screen readers. Without it the photo is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Decodes every pixel rather than the displayed size, so that the photo is sharp when zoomed. */
  isFullResolution?: boolean;
  placeholderIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function Photo({
  source,
  label = '',
  contentFit = 'cover',
  isFullResolution = false,
  placeholderIcon = ImageIcon,
  style,
  children,
}: PhotoProps): ReactNode {
  const styles = useStyles();
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.tinted, style]}>
      {source && source.uri !== unreadableUri ? (
        <Image
          source={source}
          recyclingKey={source.cacheKey}
          // The file is already on this phone; a disk cache would store it twice.
          cachePolicy="memory"
          contentFit={contentFit}
          allowDownscaling={!isFullResolution}
          transition={FADE_DURATION_MS}
          accessible={label !== ''}
          accessibilityLabel={label}
          onError={() => setUnreadableUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
          <Icon icon={placeholderIcon} size={28} color="primary" />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  tinted: { backgroundColor: colors.primaryContainer },
  placeholder: { alignItems: 'center', justifyContent: 'center', opacity: 0.4 },
}));
