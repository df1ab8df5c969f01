import { expect, type Locator, type Page } from '@playwright/test';
import { jpegFile, type Exif } from '../node/photo-file';
import { Panel } from './panel';

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const photo = (name: string, exif: Exif): Upload => ({
  name,
  mimeType: 'image/jpeg',
  buffer: jpegFile(exif, 480, 360),
});

export function addPhotos(page: Page, photos: Upload[]): Promise<void> {
  return new Panel(page).within('Photo library', async (section) => {
    await section.locator('input[type=file]').setInputFiles(photos);
    await expect(section.getByRole('status')).toContainText(`Added ${photos.length} photo`);
  });
}

/** Starts from any tab. */
export async function openInSettings(page: Page, row: string): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: row }).click();
}

/** The width in pixels of each picture that has loaded, which tells a thumbnail from an original. */
export const pictureWidths = (within: Locator): Promise<number[]> =>
  within
    .locator('[data-testid=picture] img')
    .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));
