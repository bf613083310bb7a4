import path from 'node:path';

import { expect } from '@playwright/test';

import { findContrastProblems, findLayoutProblems } from './checks';
import { setFontScale } from './fontScale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
// Covers a sheet that closes and the sheet or screen that opens after it.
const TRANSITION_DURATION_MS = 900;
const LAYOUT_DURATION_MS = 150;

const REGULAR_PHONE = { width: 390, height: 844, top: 47, bottom: 34, keyboardHeight: 336 };
const SMALL_PHONE = { width: 320, height: 568, top: 20, bottom: 0, keyboardHeight: 253 };
const DEFAULT_VARIANT = { phone: REGULAR_PHONE, colorScheme: 'light', fontScale: 1 };
const VARIANTS = {
  '390-light': DEFAULT_VARIANT,
  '390-light-large-text': { phone: REGULAR_PHONE, colorScheme: 'light', fontScale: 2 },
  '390-dark': { phone: REGULAR_PHONE, colorScheme: 'dark', fontScale: 1 },
  '320-dark': { phone: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  '320-dark-large-text': { phone: SMALL_PHONE, colorScheme: 'dark', fontScale: 2 },
  '320-light': { phone: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
};

const devToolsSessions = new WeakMap();

async function setSafeAreaInsets(app, insets) {
  if (!devToolsSessions.has(app)) {
    devToolsSessions.set(app, await app.context().newCDPSession(app));
  }
  await devToolsSessions.get(app).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function applyVariant(app, { phone, colorScheme, fontScale, isKeyboardOpen }) {
  const { width, height, top, bottom, keyboardHeight } = phone;
  await app.evaluate(setFontScale, 1);
  await setSafeAreaInsets(app, { top, bottom: isKeyboardOpen ? 0 : bottom });
  await app.setViewportSize({ width, height: isKeyboardOpen ? height - keyboardHeight : height });
  await app.emulateMedia({ colorScheme });
  await app.evaluate(setFontScale, fontScale);
  await app.waitForTimeout(LAYOUT_DURATION_MS);
  if (isKeyboardOpen) {
    await app.evaluate(() => document.activeElement.scrollIntoView({ block: 'center' }));
  }
}

/**
 * Saves the current state as `<name>.<variant>.png` and checks it. A problem fails the scene
 * without stopping it. `isKeyboardOpen` removes the keyboard's height from the viewport.
 */
export async function captureState(app, name, { isKeyboardOpen = false, isLoading = false } = {}) {
  await applyVariant(app, DEFAULT_VARIANT);
  await app.waitForTimeout(TRANSITION_DURATION_MS);
  const skeleton = app.getByRole('progressbar', { name: 'Loading' }).first();
  await skeleton.waitFor({ state: isLoading ? 'visible' : 'hidden' });

  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(app, { ...variant, isKeyboardOpen });
    await app.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`),
      style: '.notification { display: none; }',
    });
    const problems = await app.evaluate(findLayoutProblems);
    // Colours depend on neither the phone nor the font scale.
    if (variant.phone === REGULAR_PHONE && variant.fontScale === 1) {
      problems.push(...(await findContrastProblems(app)));
    }
    expect.soft(problems, `${name}.${variantName}`).toEqual([]);
  }
  await applyVariant(app, DEFAULT_VARIANT);
}
