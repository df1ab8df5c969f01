import type { UiPlatform } from '@milestones/ui/root';
import { capture } from '../adapters/capture';
import { DateSheet } from '../adapters/date-picker';
import { MapKit } from '../adapters/map-kit';

export const platform: UiPlatform = { capture, DatePicker: DateSheet, NativeMap: MapKit };
