import { BODY_FONT, DARK_COLORS, LIGHT_COLORS, TITLE_FONT } from './brand';

function declareVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const JOIN_PAGE_STYLES = `
:root { color-scheme: light dark; ${declareVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareVariables(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; min-height: 100svh; padding: 24px 16px; text-align: center;
  background: var(--background); color: var(--text); font: 1rem/1.45 ${BODY_FONT};
}
main { display: grid; gap: 24px; width: 100%; max-width: 400px; margin: auto; }
header, section { display: grid; gap: 8px; }
svg { width: 100%; margin-bottom: 12px; border-radius: 20px; background: var(--primaryContainer); }
h1 { font: 600 1.875rem/1.15 ${TITLE_FONT}; text-wrap: balance; }
h2 { font-size: 1.0625rem; font-weight: 600; }
p { color: var(--textSecondary); font-size: 0.9375rem; text-wrap: balance; }
.app-name { color: var(--primary); font-weight: 600; }
.card {
  gap: 0; padding: 16px; border: 1px solid var(--border); border-radius: 20px;
  background: var(--surface);
}
.code {
  margin-bottom: 12px; color: var(--text); font-size: min(2rem, 8.5vw); font-weight: 600;
  letter-spacing: 0.1em; -webkit-user-select: all; user-select: all;
}
.store-links { display: flex; gap: 12px; margin-top: 8px; }
a {
  flex: 1; padding: 14px 12px; border-radius: 16px; font-weight: 600; text-decoration: none;
  background: var(--primaryContainer); color: var(--primary);
}
a.primary { background: var(--primary); color: var(--onPrimary); }
a:active { opacity: 0.8; }
a:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
`;
