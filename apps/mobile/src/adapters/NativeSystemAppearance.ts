import { Appearance } from 'react-native';

import type { SystemAppearance } from '../services/SystemAppearance';

export class NativeSystemAppearance implements SystemAppearance {
  setAppearance(appearance: 'system' | 'light' | 'dark'): void {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }
}
