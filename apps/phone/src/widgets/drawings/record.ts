import { links } from '@milestones/core/links';
import type { WidgetRecord } from '@milestones/core/ports/widgets';
import { KINDS, type Kind } from '@milestones/core/records/kinds';
import type { Size } from '../catalog';
import type { Box, Drawing, Face } from './drawing';
import {
  FILL,
  MUTED,
  NOT_SET,
  column,
  face,
  heading,
  icon,
  kindInk,
  neatline,
  row,
  text,
  washOf,
} from './parts';

// "Farthest from home" is too wide for a small widget.
const titleOf = (kind: Kind, size: Size): string =>
  size === 'small' ? KINDS[kind].title.split(' ')[0] : KINDS[kind].title;

function facts(kind: Kind, record: WidgetRecord | null, size: Size): Drawing[] {
  if (!record) {
    const needsHome = KINDS[kind].measures === 'distance';
    const nextStep = needsHome ? 'Set your home, then travel.' : 'Travel, or add a place.';
    return [text('figure', 21, NOT_SET, MUTED), { ...text('caption', 12, nextStep, MUTED), lines: 2 }];
  }
  return [
    text('figure', size === 'small' ? 26 : 32, record.value),
    { ...text('place', 14, record.placeInFull), lines: 2 },
    text('caption', 11, record.date, MUTED),
  ];
}

const card = (kind: Kind, record: WidgetRecord | null, size: Size): Box =>
  column({ ...FILL, padding: [14, 15] }, [
    column({ width: 'fill', gap: 6 }, [
      heading(kind, titleOf(kind, size)),
      neatline(kindInk(kind), size === 'small' ? 9 : 13),
    ]),
    column(FILL),
    column({ width: 'fill', gap: 1 }, facts(kind, record, size)),
  ]);

const postcard = (kind: Kind, record: WidgetRecord, photo: Drawing): Box =>
  column(FILL, [
    photo,
    neatline(kindInk(kind), 11),
    column({ width: 'fill', padding: [9, 15] }, [
      heading(kind, titleOf(kind, 'small')),
      text('figure', 23, record.value),
      text('place', 13, record.place),
    ]),
  ]);

const emblem = (kind: Kind): Box =>
  column({ ...FILL, centered: true, background: washOf(kindInk(kind)) }, [icon(kind, 52)]);

export function drawRecord(kind: Kind, record: WidgetRecord | null, size: Size): Face {
  const link = record?.link ?? links.records();
  const photo: Drawing | null = record?.photo ? { type: 'photo', uri: record.photo.uri } : null;
  if (size === 'small')
    return face(link, record && photo ? postcard(kind, record, photo) : card(kind, record, size));
  return face(
    link,
    row(FILL, [card(kind, record, size), column({ width: 136, height: 'fill' }, [photo ?? emblem(kind)])]),
  );
}
