import type { Page } from '@playwright/test';

import { choosePhotos } from './support/choosePhotos';
import { expect, test } from './support/fixtures';
import { pressButtons } from './support/pressButtons';
import { addCoverPhoto, fillVisitFields, rateCriterion } from './support/visitEditor';

/** A change reaches the other phone at its next poll, and polls are 15 seconds apart. */
const expectAfterSync = expect.configure({ timeout: 50_000 });

async function signIn(
  page: Page,
  name: string,
  readSignInCode: (email: string) => Promise<string>,
) {
  const email = `${name.toLowerCase()}@example.com`;
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButtons(page, 'Email me a code');
  await page.getByLabel('Sign-in code').fill(await readSignInCode(email));
  await page.getByLabel('Your name').fill(name);
  await pressButtons(page, 'Continue');
}

async function copyInvitation(page: Page) {
  await pressButtons(page, 'Invite a relative', 'Create an invitation', 'Copy');
  await expect(page.getByText('Invitation copied')).toBeVisible();
  await page.goBack();
  return page.evaluate<string>('navigator.clipboard.readText()');
}

async function recordVisitWithPhoto(page: Page) {
  await pressButtons(page, 'Add my first visit');
  await addCoverPhoto(page);
  await fillVisitFields(page, { 'Address or name': 'Rue Bonnand', Price: '245000', Area: '48' });
  await rateCriterion(page, 'Brightness', 4);
  await pressButtons(page, 'Save visit');
}

async function expectLastPhotoLoaded(page: Page, photoCount: number) {
  const images = page.getByLabel(`Open photo 1 of ${photoCount}`).locator('img');
  await expectAfterSync(images).toHaveCount(photoCount);
  await expectAfterSync(images.last()).not.toHaveJSProperty('naturalWidth', 0);
}

test('two accounts share a search and see each other’s photo and score', async ({
  openPhone,
  readSignInCode,
}) => {
  const camille = await openPhone();
  await signIn(camille, 'Camille', readSignInCode);
  await pressButtons(camille, 'New search', 'Create search');
  const invitationMessage = await copyInvitation(camille);
  await recordVisitWithPhoto(camille);

  const alex = await openPhone();
  await pressButtons(alex, 'I was invited');
  await alex.getByLabel('Invitation code').fill(invitationMessage);
  await pressButtons(alex, 'Join the search');
  await signIn(alex, 'Alex', readSignInCode);
  await alex.getByRole('tab', { name: 'Criteria' }).click();
  await alex.getByRole('slider', { name: 'Brightness' }).click();
  await alex.getByRole('tab', { name: 'Visits' }).click();
  await alex.getByRole('button', { name: /Rue Bonnand/ }).click();

  await expectAfterSync(alex.getByRole('radio', { name: /^Camille, .*\b80 out/ })).toBeVisible();
  await expectLastPhotoLoaded(alex, 1);

  await pressButtons(alex, 'Photo');
  await choosePhotos(alex.getByRole('button', { name: 'Choose from gallery' }));
  await pressButtons(alex, 'Rate this visit');
  await rateCriterion(alex, 'Brightness', 2);

  await expectAfterSync(camille.getByRole('radio', { name: /^Alex, .*\b40 out/ })).toBeVisible();
  await expectLastPhotoLoaded(camille, 2);
});
