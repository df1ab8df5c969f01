import type { App } from '@milestones/core/app';
import type { TrackingStatus } from '@milestones/core/tracking/tracking';
import { useRead } from './read';

export const useTrackingStatus = (): TrackingStatus | undefined =>
  useRead(['tracking'], (app) => app.tracking.status()).data;

/** Asks for location, and once that is given, for location in the background. */
export async function askForLocation({ ports: { location }, tracking }: App): Promise<void> {
  await location.requestForeground();
  if ((await location.permission()).access === 'foreground') await location.requestAlways();
  await tracking.refresh();
}
