import type { UiPlatform } from '@milestones/ui/root';
import { capture } from '../adapters/capture';
import { MapKit } from '../adapters/map-kit';

export const platform: UiPlatform = { capture, NativeMap: MapKit };
