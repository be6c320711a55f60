import type { Page } from '@playwright/test';
import * as fc from 'fast-check';

const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role=${role}]:not([aria-disabled=true])`)
  .join();
const SHEET_SELECTOR = '[aria-modal=true]';
const SUBMIT_LABEL = /^(Save|Create search|Keep draft|Add$|Add a criterion)/;
/** These would remove the sample data, or translate the labels that this file matches. */
const EXCLUDED_LABEL = /^(Sign out|Delete account|Delete search|Leave search|Français)/;
/** Never double-tapped: the router's browser version of this native button dispatches twice. */
const HEADER_BACK_LABEL = /(^Go|,) back$/;
/** Longer than a frame, and much shorter than a sheet's transition. */
const GESTURE_INTERVAL_MS = 40;

export const TYPED_NAME_PREFIX = 'Random';
export const CHOSEN_PHOTO_HEIGHT = 10;

interface Gesture {
  /** `submit` is a `tap` that prefers a form's main button. */
  kind: 'tap' | 'submit' | 'back';
  repeatCount: number;
  controlIndex: number;
}

export const gestureArbitrary = fc.record<Gesture>({
  kind: fc.oneof(
    { arbitrary: fc.constant('tap'), weight: 7 },
    { arbitrary: fc.constant('submit'), weight: 2 },
    { arbitrary: fc.constant('back'), weight: 1 },
  ),
  repeatCount: fc.constantFrom(1, 1, 2),
  controlIndex: fc.nat(),
});

/** Taps without waiting for the app. Each name that it types and photo width is unique. */
export class RandomUser {
  /** One line per gesture. */
  readonly log: string[] = [];
  private readonly tappedLabels = new Set<string>();
  private inputCount = 0;

  constructor(private readonly page: Page) {
    page.on('filechooser', async (fileChooser) => {
      this.inputCount += 1;
      const clip = { x: 0, y: 0, width: this.inputCount, height: CHOSEN_PHOTO_HEIGHT };
      const buffer = await page.screenshot({ type: 'jpeg', clip });
      await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    });
  }

  /** Navigates without the reload that would reset the sample data. */
  async openPath(path: string) {
    this.log.push(`open ${path}`);
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  async performGesture(gesture: Gesture) {
    await this.page.waitForTimeout(GESTURE_INTERVAL_MS);
    if (gesture.kind === 'back') return this.pressBack(gesture);
    return this.tapControl(gesture);
  }

  /** Returns the matching elements of the open sheet, or else of the focused screen. */
  private async findElements(selector: string) {
    const elements = await this.page.evaluateHandle(
      ([selector, sheetSelector]) => {
        const root = [...document.querySelectorAll(sheetSelector)].at(-1) ?? document;
        return [...root.querySelectorAll(selector)].filter(
          (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]'),
        );
      },
      [selector, SHEET_SELECTOR],
    );
    const labels = await elements.evaluate((list) =>
      list.map((element) => element.ariaLabel ?? element.textContent),
    );
    return { elements, labels };
  }

  private async fillTextFields() {
    this.inputCount += 1;
    const name = `${TYPED_NAME_PREFIX} ${this.inputCount}`;
    const textsByLabel: Record<string, string> = {
      Title: name,
      'Address or name': name,
      'Criterion name': name,
      Price: '245 000',
      'Monthly rent': '850',
      Area: '48,5',
      Floor: '3',
      Rooms: '2',
    };
    const { elements, labels } = await this.findElements('input, textarea');
    for (const [index, label] of labels.entries()) {
      if (!(label in textsByLabel)) continue;
      await elements.evaluate((fields, index) => {
        fields[index].focus();
        fields[index].select();
      }, index);
      await this.page.keyboard.insertText(textsByLabel[label]);
    }
  }

  /** Prefers a control that has not been tapped yet. */
  private async tapControl({ kind, repeatCount, controlIndex }: Gesture) {
    const { elements, labels } = await this.findElements(CONTROL_SELECTOR);
    const allowedLabels = labels.filter((label) => !EXCLUDED_LABEL.test(label));
    const candidates = [
      allowedLabels.filter((label) => kind === 'submit' && SUBMIT_LABEL.test(label)),
      allowedLabels.filter((label) => !this.tappedLabels.has(label)),
      allowedLabels,
    ].find(({ length }) => length > 0);
    if (!candidates) return this.pressBack({ repeatCount });

    const label = candidates[controlIndex % candidates.length];
    this.tappedLabels.add(label);
    this.log.push(`${this.page.url()}: tap "${label}" ×${repeatCount}`);
    if (SUBMIT_LABEL.test(label)) await this.fillTextFields();
    const { x, y, width, height } = await elements.evaluate((controls, index) => {
      controls[index].scrollIntoView({ block: 'nearest' });
      return controls[index].getBoundingClientRect().toJSON();
    }, labels.indexOf(label));
    const clickCount = HEADER_BACK_LABEL.test(label) ? 1 : repeatCount;
    await this.page.mouse.click(x + width / 2, y + height / 2, { clickCount });
  }

  /** Like Android's back button, it closes an open sheet first. It never leaves the app. */
  private async pressBack({ repeatCount }: Pick<Gesture, 'repeatCount'>) {
    this.log.push(`${this.page.url()}: back ×${repeatCount}`);
    for (let count = 0; count < repeatCount; count += 1) {
      const isSheetOpen = (await this.page.locator(SHEET_SELECTOR).count()) > 0;
      if (isSheetOpen) await this.page.keyboard.press('Escape');
      else await this.page.evaluate(() => navigation.canGoBack && history.back());
    }
  }
}
