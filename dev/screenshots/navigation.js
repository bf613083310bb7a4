import { pressButton } from '../../e2e/support/actions';

/** Presses the first button whose name contains or matches `name`. */
export const pressRow = (app, name) => app.getByRole('button', { name }).first().click();

export const selectOption = (app, name) => app.getByRole('radio', { name, exact: true }).click();

export const goBack = app => pressButton(app, 'Back');

export async function closeSheet(app) {
  await pressButton(app, 'Close');
  await app.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function selectSessionAction(app, label) {
  await pressButton(app, 'More');
  await app.getByRole('dialog').getByRole('button', { name: label }).click();
}
