import type { View } from 'react-native';
import { createProvided } from '../state/provided';

/** Gives a mounted view as a PNG, at its own size whatever its ancestors do to scale it. */
export type Capture = (view: View) => Promise<Uint8Array>;

export const [CaptureContext, useCapture] = createProvided<Capture>('Capturing a view');
