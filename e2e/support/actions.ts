/** A stack keeps the screens beneath the top one in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function pressButton(scope, name) {
  return scope.getByRole('button', { name }).last().click();
}

export function fillField(scope, label, text) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Sets a date field to `YYYY-MM-DD` or a time field to `HH:mm`. */
export async function pickValue(page, label, value) {
  await pressButton(page, new RegExp(`^${label}: `));
  await fillField(page, 'Picker value', value);
  await pressButton(page, 'Done');
  await page.getByLabel('Picker value').waitFor({ state: 'hidden' });
}

export function answerDialog(page, label) {
  return page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click();
}
