export interface SystemAppearance {
  /** Sets the colour scheme of the keyboard, the pickers and the share sheet inside this app. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
