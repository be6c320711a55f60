import { COLORS_BY_SCHEME } from '../theme/colors';

const COLORS = COLORS_BY_SCHEME.light;

// The printing web view cannot load the app's fonts, so these are the systems' nearest ones.
const TITLE_FONT = "ui-serif, 'Noto Serif', Georgia, serif";
const BODY_FONT = '-apple-system, Roboto, Inter, Helvetica, Arial, sans-serif';

export const REPORT_STYLES = `
  @page { size: A4; margin: 40pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 13px/1.45 ${BODY_FONT};
    color: ${COLORS.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  section { margin-top: 20px; }
  h1 { font: 600 26px/1.18 ${TITLE_FONT}; }
  h2 { margin-bottom: 8px; font: 600 17px/1.3 ${TITLE_FONT}; color: ${COLORS.primary}; break-after: avoid; }
  h2 small { margin-left: 8px; }
  small { font: 11px ${BODY_FONT}; color: ${COLORS.textSecondary}; }
  a { color: ${COLORS.primary}; }
  a, b, dd { font-weight: 600; }
  img { display: block; object-fit: cover; }
  .unbroken, tr { break-inside: avoid; }
  .columns { display: flex; gap: 20px; }
  .columns > * { flex: 1; }

  header { overflow: hidden; border-radius: 16px; }
  header img { width: 100%; height: 340px; }
  .banner {
    display: flex;
    align-items: flex-end;
    gap: 24px;
    padding: 20px 24px;
    background: ${COLORS.primary};
    color: ${COLORS.onPrimary};
  }
  .title { flex: 1; }
  .title p {
    margin-bottom: 6px;
    font-size: 10px;
    font-weight: 600;
    letter-spacing: 0.16em;
    text-transform: uppercase;
    color: ${COLORS.accent};
  }
  .price { text-align: right; white-space: nowrap; }
  .price b { font: 600 24px/1.2 ${TITLE_FONT}; }
  .layout { display: flex; padding: 12px 0; background: ${COLORS.background}; }
  .layout div { flex: 1; text-align: center; }
  .layout div + div { border-left: 1px solid ${COLORS.border}; }
  .layout dt { font-size: 11px; }
  .layout dd { font-size: 17px; }
  dt { color: ${COLORS.textSecondary}; }

  .scores { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12px; }
  .score { display: flex; align-items: center; gap: 10px; }
  .score svg { flex: none; width: 52px; height: 52px; }
  .score circle { fill: none; stroke-width: 3; stroke-linecap: round; }
  .score .track { stroke: ${COLORS.border}; }
  .score text { font: 600 13px ${TITLE_FONT}; text-anchor: middle; fill: ${COLORS.text}; }

  .fact {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
    padding: 5px 0;
    border-top: 1px solid ${COLORS.border};
  }
  .fact dd, .fact small { white-space: nowrap; }
  .total { border-top-color: ${COLORS.primary}; }
  .total dt, .total dd { font-weight: 600; color: ${COLORS.primary}; }
  .energy { padding: 0 14px 0 9px; border-radius: 4px 12px 12px 4px; }

  .text { white-space: pre-wrap; }
  .panel { padding: 14px 16px; border-radius: 12px; box-decoration-break: clone; }
  .panel h2 { margin-bottom: 4px; font-size: 15px; }
  .pros { background: ${COLORS.primaryContainer}; }
  .cons { background: ${COLORS.errorContainer}; }
  .cons h2 { color: ${COLORS.error}; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  table + table { margin-top: 16px; }
  th, td { padding: 5px 0 5px 8px; text-align: right; }
  thead th { width: 108px; font-size: 11px; font-weight: 600; vertical-align: bottom; color: ${COLORS.textSecondary}; }
  tbody th { padding-left: 0; font-weight: 400; text-align: left; }
  tbody tr { border-top: 1px solid ${COLORS.border}; }
  .star { width: 14px; height: 14px; margin-left: 1px; vertical-align: -2px; fill: none; stroke: ${COLORS.outline}; stroke-width: 1.5; stroke-linejoin: round; }
  .star.filled { fill: ${COLORS.star}; stroke: ${COLORS.star}; }

  ul { display: flex; flex-wrap: wrap; gap: 6px; list-style: none; }
  li { padding: 4px 10px; border-radius: 8px; background: ${COLORS.warningContainer}; color: ${COLORS.warning}; }

  .photos { display: flex; align-items: flex-start; gap: 12px; margin-bottom: 12px; }
  .photos img { width: 0; border-radius: 12px; }
  .photos img:only-child { max-width: calc(50% - 6px); }
`;
