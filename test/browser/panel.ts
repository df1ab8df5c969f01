import type { LocationPermission } from '@milestones/core/ports/location';
import type { NotificationPermission } from '@milestones/core/ports/notifications';
import type { PhotoAccess } from '@milestones/core/ports/photo-library';
import type { Locator, Page } from '@playwright/test';
import type { HistoryOptions } from '../histories/seeded-history';
import type { Whereabouts } from '../stand-ins/location';

const LONGEST_TASK_MS = 90_000;

type Upload = Parameters<Locator['setInputFiles']>[0];

/** The control panel as a user works it. In a narrow window each call opens it, and closes it again. */
export class Panel {
  constructor(private readonly page: Page) {}

  /** Works in the section with this title. */
  async within<T>(title: string, work: (section: Locator) => Promise<T>): Promise<T> {
    const section = this.page.locator('.panel').getByRole('region', { name: title, exact: true });
    const opener = this.page.locator('.status-bar').getByRole('button', { name: 'Controls' });
    const closer = this.page.locator('.drawer').getByRole('button', { name: 'Show the phone' });
    await section.or(opener).first().waitFor({ timeout: LONGEST_TASK_MS });
    if (!(await section.isVisible())) await opener.click();
    const result = await work(section);
    if (await closer.isVisible()) await closer.click();
    return result;
  }

  /** Presses a button and waits for what it starts. Rejects with the section's message if that fails. */
  press(title: string, button: string): Promise<void> {
    return this.finish(title, (section) => section.getByRole('button', { name: button }).click());
  }

  /** Jumps there with a good fix, at 1,600 m unless told otherwise. */
  goTo({ lat, lon, altitudeM = 1600, accuracyM = 10, verticalAccuracyM = 5 }: Whereabouts): Promise<void> {
    const fields = {
      Latitude: lat,
      Longitude: lon,
      Altitude: altitudeM,
      Accuracy: accuracyM,
      Vertical: verticalAccuracyM,
    };
    return this.finish('Go somewhere', async (section) => {
      for (const [label, value] of Object.entries(fields))
        await section.getByLabel(label).fill(String(value ?? ''));
      await section.getByRole('button', { name: 'Go to coordinates' }).click();
    });
  }

  playGpx(file: Upload): Promise<void> {
    return this.finish('Journeys', (section) => section.locator('input[type=file]').setInputFiles(file));
  }

  generateHistory({ fixes, seed }: HistoryOptions): Promise<void> {
    return this.finish('Quick start', async (section) => {
      await section.getByText('A random history').click();
      await section.getByLabel('Fixes').fill(String(fixes));
      await section.getByLabel('Seed').fill(String(seed));
      await section.getByRole('button', { name: 'Generate' }).click();
    });
  }

  setBackground(on: boolean): Promise<void> {
    return this.within('Phone', (section) => section.getByLabel('App in the background').setChecked(on));
  }

  setAirplaneMode(on: boolean): Promise<void> {
    return this.within('Phone', (section) => section.getByLabel('Airplane mode').setChecked(on));
  }

  setPermissions(permissions: {
    location?: LocationPermission['access'];
    precise?: boolean;
    notifications?: NotificationPermission;
    photos?: PhotoAccess;
  }): Promise<void> {
    const { location, precise, notifications, photos } = permissions;
    return this.within('Permissions', async (section) => {
      if (precise !== undefined) await section.getByLabel('Precise location').setChecked(precise);
      if (location) await section.getByLabel('Location access').selectOption(location);
      if (notifications) await section.getByLabel('Notification access').selectOption(notifications);
      if (photos) await section.getByLabel('Photo access').selectOption(photos);
    });
  }

  /** Takes the phone's local time, such as "2027-07-01T09:00". */
  setClock(wallTime: string): Promise<void> {
    return this.within('Clock', async (section) => {
      await section.getByLabel('Date and time').fill(wallTime);
      await section.getByLabel('Date and time').press('Enter');
    });
  }

  /** The text of each notification that is showing, newest first. */
  notifications(): Promise<string[]> {
    return this.within('Notifications', (section) => section.getByRole('button').allInnerTexts());
  }

  /** How many were ever shown, with those since replaced or tapped. */
  notificationsSent(): Promise<number> {
    return this.count('Notifications', /(\d+) sent so far/);
  }

  tapNotification(text: string | RegExp): Promise<void> {
    return this.within('Notifications', (section) => section.getByRole('button', { name: text }).click());
  }

  networkRequests(): Promise<number> {
    return this.count('Phone', /requests by the app: (\d+)/);
  }

  setLocale(locale: string): Promise<void> {
    return this.restartBy((section) => section.getByLabel('Locale').selectOption(locale));
  }

  reinstall(): Promise<void> {
    return this.restartBy((section) => section.getByRole('button', { name: 'Erase and reinstall' }).click());
  }

  private count(title: string, pattern: RegExp): Promise<number> {
    return this.within(title, async (section) => Number(pattern.exec(await section.innerText())?.[1]));
  }

  private finish(title: string, start: (section: Locator) => Promise<void>): Promise<void> {
    return this.within(title, async (section) => {
      await start(section);
      await section.locator('[aria-busy=true]').waitFor({ state: 'detached', timeout: LONGEST_TASK_MS });
      const [failure] = await section.getByRole('alert').allInnerTexts();
      if (failure) throw new Error(failure);
    });
  }

  private restartBy(action: (section: Locator) => Promise<unknown>): Promise<void> {
    return this.within('Phone', async (section) => {
      await Promise.all([this.page.waitForEvent('framenavigated'), action(section)]);
    });
  }
}
