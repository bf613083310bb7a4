import { expect } from '@playwright/test';

import { generateEmail, PASSWORD } from './api';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const getHeading = (page, name) => page.getByRole('heading', { name });

export const getSlot = (page, day) => page.getByRole('checkbox', { name: day });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function openSettings(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
}

export async function signOut(page) {
  await openSettings(page);
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
}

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
