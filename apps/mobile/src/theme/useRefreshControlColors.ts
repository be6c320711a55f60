import type { RefreshControlProps } from 'react-native';

import { useTheme } from './ThemeProvider';

type ColorProps = Pick<RefreshControlProps, 'tintColor' | 'colors' | 'progressBackgroundColor'>;

/** Returns the colour props of a `RefreshControl`: iOS reads `tintColor`, Android the others. */
export function useRefreshControlColors(): ColorProps {
  const { primary, surface } = useTheme().colors;
  return { tintColor: primary, colors: [primary], progressBackgroundColor: surface };
}
