import type { Kind } from '../records/kinds';

export const WIDGET_NAMES = ['record', 'records', 'regions'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface WidgetRecord {
  value: string;
  /** "Tromsø", and "Tromsø, Norway". */
  place: string;
  placeInFull: string;
  date: string;
  link: string;
  /** A thumbnail. One id is always the same picture. */
  photo: { id: string; uri: string } | null;
}

export interface WidgetCount {
  visited: number;
  total: number;
}

/** All that the widgets show, already in the user's words and units. */
export interface WidgetSnapshot {
  records: Record<Kind, WidgetRecord | null>;
  regions: { countries: WidgetCount; usStates: WidgetCount; continents: WidgetCount };
}

/** The home screen's widgets, which outlive the app. */
export interface Widgets {
  /** The system limits how often a day a widget is redrawn from the background. */
  readonly rationed: boolean;
  /** Keeps the snapshot where the widgets read it, and redraws those that it changes. */
  show(snapshot: WidgetSnapshot, changed: readonly WidgetName[]): Promise<void>;
}
