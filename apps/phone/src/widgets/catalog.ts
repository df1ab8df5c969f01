import type { WidgetName } from '@milestones/core/ports/widgets';
import type { Kind } from '@milestones/core/records/kinds';

/** The sizes that drawings are made for, in points. A phone's own differ a little, and a drawing stretches. */
export const SIZES = {
  small: { width: 158, height: 158, family: 'systemSmall' },
  medium: { width: 338, height: 158, family: 'systemMedium' },
  large: { width: 338, height: 354, family: 'systemLarge' },
} as const;

export type Size = keyof typeof SIZES;

interface CatalogEntry {
  /** The system knows a placed widget by this, so it never changes. */
  nativeName: string;
  title: string;
  description: string;
  /** The smallest first. */
  sizes: readonly Size[];
}

export const WIDGETS: Readonly<Record<WidgetName, CatalogEntry>> = {
  record: {
    nativeName: 'RecordWidget',
    title: 'One record',
    description: 'The record of your choice, with its place and photo.',
    sizes: ['small', 'medium'],
  },
  records: {
    nativeName: 'RecordsWidget',
    title: 'All records',
    description: 'Your six extremes at a glance.',
    sizes: ['medium', 'large'],
  },
  regions: {
    nativeName: 'RegionsWidget',
    title: 'Regions',
    description: 'The countries, continents and US states that you have been to.',
    sizes: ['small', 'medium'],
  },
};

export const DEFAULT_KIND: Kind = 'north';
