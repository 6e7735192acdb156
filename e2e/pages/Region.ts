import type { Locator, Page } from '@playwright/test';

/** A string matches a whole accessible name or text. */
export type Name = string | RegExp;

/** Finds elements by role and name within the page or one part of it. */
export class Region<Root extends Page | Locator = Page> {
  constructor(readonly root: Root) {}

  getButton(name: Name): Locator {
    return this.root.getByRole('button', { name, exact: true });
  }

  getCheckbox(name: Name): Locator {
    return this.root.getByRole('checkbox', { name, exact: true });
  }

  getField(name: Name): Locator {
    return this.root.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.root.getByRole('heading', { name, exact: true });
  }

  getRadio(name: Name): Locator {
    return this.root.getByRole('radio', { name, exact: true });
  }

  getSwitch(name: Name): Locator {
    return this.root.getByRole('switch', { name, exact: true });
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getText(text: Name): Locator {
    return this.root.getByText(text, { exact: true }).filter({ visible: true });
  }

  getDialog(title: Name): Region<Locator> {
    return new Region(this.root.getByRole('alertdialog', { name: title, exact: true }));
  }

  getSheet(title: Name): Region<Locator> {
    return new Region(this.root.getByRole('dialog', { name: title, exact: true }));
  }
}
