import { links } from '@milestones/core/links';
import type { WidgetName, WidgetSnapshot } from '@milestones/core/ports/widgets';
import type { Kind } from '@milestones/core/records/kinds';
import type { Size } from './catalog';
import type { Drawing, Face } from './drawings/drawing';
import { FILL, MUTED, column, face, text } from './drawings/parts';
import { drawRecord } from './drawings/record';
import { drawRecords } from './drawings/records';
import { drawRegions } from './drawings/regions';

/** A widget as the user placed it. Only the single record heeds `kind`. */
export interface Placement {
  name: WidgetName;
  size: Size;
  kind: Kind;
}

/** There is no snapshot until the app has run. */
export function drawWidget(snapshot: WidgetSnapshot | null, { name, size, kind }: Placement): Face {
  if (!snapshot) {
    return face(
      links.records(),
      column({ ...FILL, centered: true }, [text('place', 15, 'Open Milestones', MUTED)]),
    );
  }
  switch (name) {
    case 'record':
      return drawRecord(kind, snapshot.records[kind], size);
    case 'records':
      return drawRecords(snapshot.records, size);
    case 'regions':
      return drawRegions(snapshot.regions, size);
  }
}

/** Its words in reading order, for a screen reader. */
export function wordsOf(drawing: Drawing): string[] {
  if (drawing.type === 'text') return [drawing.text];
  return 'children' in drawing ? drawing.children.flatMap(wordsOf) : [];
}
