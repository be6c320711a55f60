import { expect, type Page } from '@playwright/test';

import { choosePhotos } from './choosePhotos';

/** Fills in the fields of `textsByLabel`, and the floor and rooms that every visit needs. */
export async function fillVisitFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries({ ...textsByLabel, Floor: '3', Rooms: '2' })) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function addCoverPhoto(page: Page) {
  await choosePhotos(page.getByRole('button', { name: 'Gallery' }));
  await expect(page.getByRole('button', { name: 'Photo 1, cover' })).toBeVisible();
}

export async function rateCriterion(page: Page, name: string, stars: number) {
  await page.getByRole('slider', { name }).getByLabel(`${stars} stars`).click();
}
