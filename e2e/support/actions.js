import { expect } from '@playwright/test';

import { generateEmail, PASSWORD } from './api';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const getHeading = (page, name) => page.getByRole('heading', { name });

export const getSlot = (page, day) => page.getByRole('checkbox', { name: day });

export async function registerAccount(page, displayName) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', generateEmail());
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', displayName);
  await pressButton(page, "Let's play");
}

export async function voteAsGuest(page, displayName, day) {
  await fillField(page, 'Your name', displayName);
  await getSlot(page, day).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}
