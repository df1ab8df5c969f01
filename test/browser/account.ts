import { randomBytes } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Mail } from '../servers/mail';
import { ADDRESSES_FILE, type Addresses } from '../stand-ins/addresses';

/** Specs share one server, which may also hold the accounts of earlier runs. */
export const unusedEmail = (): string => `ada.${randomBytes(3).toString('hex')}@example.test`;

/** From the Sign-in screen. Gives the code that was mailed. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(`We sent a code to ${email}`)).toBeVisible();

  const read = async <T>(url: string | null): Promise<T> =>
    (await page.request.get(new URL(url ?? '', page.url()).href)).json() as Promise<T>;
  const mail = await read<Mail[]>((await read<Addresses>(`/${ADDRESSES_FILE}`)).inboxUrl);
  return mail.find(({ to }) => to === email)?.code ?? '';
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.keyboard.press('Enter');
}

export const signIn = async (page: Page, email: string): Promise<void> =>
  enterCode(page, await requestCode(page, email));
