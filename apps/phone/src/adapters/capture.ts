import type { UiPlatform } from '@milestones/ui/root';
import base64 from 'base64-js';
import { captureRef } from 'react-native-view-shot';

// No size is asked for: iOS would take it as points and Android as pixels, and Android only stretches its bitmap.
export const capture: UiPlatform['capture'] = async (view) =>
  base64.toByteArray(await captureRef(view, { format: 'png', result: 'base64' }));
