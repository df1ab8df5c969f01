import { WIDGET_NAMES, type WidgetRecord, type Widgets } from '@milestones/core/ports/widgets';
import { byKind } from '@milestones/core/records/kinds';
import { DAY_MS } from '@milestones/core/time/local-time';
import { Directory, File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import { WIDGETS } from '../widgets/catalog';
import { layout } from '../widgets/ios/layout';
import { layoutProps } from '../widgets/ios/props';

/** The extension asks to be reloaded when its timeline ends, so a lone entry would spend the day's budget on nothing. */
const TIMELINE_MS = 365 * DAY_MS;

/** The extension can read only what lies in the app group. */
function withSharedPhoto(record: WidgetRecord | null): WidgetRecord | null {
  if (!record?.photo) return record;
  const thumbnail = new File(record.photo.uri);
  if (!thumbnail.exists) return { ...record, photo: null };
  const shared = new File(widgetsDirectory, `${record.photo.id}.jpg`);
  if (!shared.exists) thumbnail.copySync(shared);
  return { ...record, photo: { id: record.photo.id, uri: shared.uri } };
}

/** Hands the widget extension its layout, without which it shows nothing. */
export function registerWidgets(): Widgets {
  const widgets = new Map(WIDGET_NAMES.map((name) => [name, createWidget(WIDGETS[name].nativeName, layout)]));

  return {
    rationed: true,
    async show(snapshot, changed) {
      const records = byKind((kind) => withSharedPhoto(snapshot.records[kind]));
      for (const name of changed) {
        const props = layoutProps({ ...snapshot, records }, name);
        const entries = [0, TIMELINE_MS].map((ahead) => ({ date: new Date(Date.now() + ahead), props }));
        widgets.get(name)?.updateTimeline(entries);
      }

      const shown = Object.values(records).map((record) => `${record?.photo?.id}.jpg`);
      for (const file of new Directory(widgetsDirectory).list())
        if (!shown.includes(file.name)) file.delete();
    },
  };
}
