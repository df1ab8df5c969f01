import type { UiPlatform } from '@milestones/ui/root';
import { domToBlob } from 'modern-screenshot';

/** As on most phones. */
const PIXELS_PER_POINT = 3;

export const capture: UiPlatform['capture'] = async (view) => {
  // In a browser, a view's ref is its element.
  const element = view as unknown as HTMLElement;
  const png = await domToBlob(element, {
    width: element.offsetWidth,
    height: element.offsetHeight,
    scale: PIXELS_PER_POINT,
  });
  return new Uint8Array(await png.arrayBuffer());
};
