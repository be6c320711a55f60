import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import type { PreviewOptions } from '../../../apps/mobile/dev/browser/previewOptions';
import { collectPageErrors } from '../../e2e/support/collectPageErrors';
import { openPreview } from '../../e2e/support/openPreview';
import { createTranslator, type Translator } from './createTranslator';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const STABILITY_INTERVAL_MS = 300;

export interface SceneContext {
  page: Page;
  t: Translator;
}

interface Scene extends Pick<PreviewOptions, 'camera' | 'network' | 'storage'> {
  name: string;
  scenario: NonNullable<PreviewOptions['scenario']>;
  path: string;
  /** A taller viewport, to capture a scrolling screen in full. */
  height?: number;
  /** Matches an error that the scene is meant to log. */
  expectedError?: RegExp;
  steps?: (context: SceneContext) => Promise<unknown>;
}

/** Captures until two consecutive screenshots are equal, so images and animations have finished. */
async function writeStableScreenshot(page: Page, path: string) {
  let previousImage = await page.screenshot();
  await expect(async () => {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image = await page.screenshot({ path, animations: 'disabled' });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable, 'the screen stops changing').toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // This rule is about scrolling with a desktop keyboard; a phone's scroll views take no focus.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** Defines one test per scene, which writes `screenshots/<area>-<name>.<project>.png`. */
export function defineScenes(area: string, scenes: Scene[]) {
  for (const { name, path, height, expectedError, steps, ...previewOptions } of scenes) {
    test(`${area}-${name}`, async ({ page, locale, viewport }, { project, title }) => {
      const errors = collectPageErrors(page);
      if (height && viewport) await page.setViewportSize({ ...viewport, height });

      try {
        await openPreview(page, path, previewOptions);
        await steps?.({ page, t: createTranslator(locale === 'fr-FR' ? 'fr' : 'en') });
      } finally {
        expect.soft(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
        await writeStableScreenshot(page, `screenshots/${title}.${project.name}.png`);
      }

      expect(await listAccessibilityViolations(page)).toEqual([]);
    });
  }
}
