export const APP_NAME = 'Property Visit Notes';

export const BODY_FONT = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
export const TITLE_FONT = 'Fraunces, ui-serif, Georgia, serif';

export const LIGHT_COLORS = {
  background: '#F7F6F2',
  surface: '#FFFFFF',
  text: '#16211D',
  textSecondary: '#58645E',
  border: '#E5E4DD',
  primary: '#0F5C4A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F0EA',
  star: '#C77D0A',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0F1412',
  surface: '#1A211E',
  text: '#EEF2EF',
  textSecondary: '#A3B0A9',
  border: '#2C3531',
  primary: '#6FD3B3',
  onPrimary: '#06281F',
  primaryContainer: '#183A31',
  star: '#F0B44C',
};
