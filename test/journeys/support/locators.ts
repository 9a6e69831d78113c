import { expect } from '@playwright/test';

/** Finds controls by role and accessible name, which also leaves out the screens hidden behind the current one. */
export function createLocators(page) {
  const getButton = (name) => page.getByRole('button', { name, exact: true }).last();
  const getField = (name) => page.getByRole('textbox', { name, exact: true }).last();
  const getText = (text) =>
    page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  return {
    page,
    getButton,
    getField,
    getText,
    tapButton: (name) => getButton(name).click(),
    /** Taps a row or tile, whose name starts with its title. */
    tapRow: (title) =>
      page
        .getByRole('button')
        .filter({ has: page.getByText(title, { exact: true }) })
        .first()
        .click(),
    confirmDialog: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    chooseOption: (name) => page.getByRole('radio', { name, exact: true }).last().click(),
    fillField: (name, value) => getField(name).fill(String(value)),
    openTab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    expectText: (text) => expect(getText(text).first()).toBeVisible(),
    expectAlert: (text) => expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible(),
    /** A figure tile or a label-and-value row. */
    expectValue(label, value) {
      const name = `${label} ${value}`;
      const [group, button, radio] = ['group', 'button', 'radio'].map((role) =>
        page.getByRole(role, { name, exact: true }),
      );
      return expect(group.or(button).or(radio).first()).toBeVisible();
    },
  };
}
