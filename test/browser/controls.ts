import type { Page } from '@playwright/test';

type Name = string | RegExp;

interface Controls {
  press: (button: Name) => Promise<void>;
  choose: (radio: Name) => Promise<void>;
  toggle: (name: Name) => Promise<void>;
  tab: (name: Name) => Promise<void>;
  fill: (field: Name, text: string) => Promise<void>;
}

/** Works the app's controls by the names that a screen reader gives them. */
export function controlsOf(page: Page): Controls {
  const click = (role: 'button' | 'radio' | 'switch' | 'tab') => (name: Name) =>
    page.getByRole(role, { name, exact: true }).click();
  return {
    press: click('button'),
    choose: click('radio'),
    toggle: click('switch'),
    tab: click('tab'),
    fill: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
  };
}
