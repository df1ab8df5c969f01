import { links } from '@milestones/core/links';
import type { WidgetRecord, WidgetSnapshot } from '@milestones/core/ports/widgets';
import { ALL_KINDS, KINDS, type Kind } from '@milestones/core/records/kinds';
import type { Size } from '../catalog';
import type { Box, Face } from './drawing';
import {
  FILL,
  INK,
  MUTED,
  NOT_SET,
  column,
  face,
  heading,
  icon,
  inkOf,
  kindInk,
  neatline,
  row,
  text,
} from './parts';

const RULE = row({ width: 'fill', height: 1, background: inkOf((colors) => colors.rule) });

const cell = (kind: Kind, record: WidgetRecord | null): Box =>
  column({ width: 'fill' }, [
    heading(kind, KINDS[kind].shortTitle),
    ...(record
      ? [text('figure', 18, record.value), text('place', 12, record.place, MUTED)]
      : [text('figure', 15, NOT_SET, MUTED)]),
  ]);

const line = (kind: Kind, record: WidgetRecord | null): Box =>
  row({ ...FILL, gap: 10, link: record?.link ?? links.records() }, [
    icon(kind, 20),
    column({ width: 'fill' }, [
      text('label', 10, KINDS[kind].title, kindInk(kind)),
      ...(record ? [text('place', 14, record.placeInFull)] : []),
    ]),
    record ? text('figure', 21, record.value) : text('figure', 15, NOT_SET, MUTED),
  ]);

/** Opposites stand one above the other. */
function grid(records: WidgetSnapshot['records']): Box {
  const [upper, lower] = [0, 1].map((half) =>
    row(
      { ...FILL, gap: 8 },
      ALL_KINDS.filter((_, index) => index % 2 === half).map((kind) => cell(kind, records[kind])),
    ),
  );
  return column({ ...FILL, padding: [6, 16] }, [upper, RULE, lower]);
}

const list = (records: WidgetSnapshot['records']): Box =>
  column({ ...FILL, padding: [12, 16] }, [
    column({ width: 'fill', gap: 4 }, [text('figure', 19, 'Records'), neatline(INK, 15)]),
    ...ALL_KINDS.flatMap((kind) => [RULE, line(kind, records[kind])]).slice(1),
  ]);

export const drawRecords = (records: WidgetSnapshot['records'], size: Size): Face =>
  face(links.records(), size === 'large' ? list(records) : grid(records));
