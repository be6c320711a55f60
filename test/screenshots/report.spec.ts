import { test } from '@playwright/test';

import { openPreview } from '../e2e/support/openPreview';
import { pressButtons } from '../e2e/support/pressButtons';
import { createTranslator } from './support/createTranslator';

const REPORTS = [
  { name: 'typical', scenario: 'family', path: '/searches/lyon/visits/austerlitz' },
  { name: 'problems', scenario: 'family', path: '/searches/lyon/visits/vitton' },
  { name: 'no-photo', scenario: 'local', path: '/searches/nantes/visits/zola' },
  { name: 'limits', scenario: 'long-text', path: '/searches/long/visits/largest' },
] as const;

for (const { name, scenario, path } of REPORTS) {
  test(`report-${name}`, async ({ page, context, locale }, { project, title }) => {
    const t = createTranslator(locale === 'fr-FR' ? 'fr' : 'en');
    // The preview prints from a frame, which it removes once the print dialog closes.
    await page.addInitScript('window.print = () => {}');
    await openPreview(page, path, { scenario });
    await pressButtons(page, t('Share'), new RegExp(t('Share a PDF report')));
    const html = await page.locator('iframe').getAttribute('srcdoc', { timeout: 60_000 });

    const reportPage = await context.newPage();
    await reportPage.setContent(html!);
    await reportPage.pdf({
      path: `screenshots/${title}.${project.name}.pdf`,
      preferCSSPageSize: true,
    });
  });
}
