import type { UiPlatform } from '@milestones/ui/root';
import { MapKit } from '../adapters/map-kit';

export const platform: UiPlatform = { NativeMap: MapKit };
