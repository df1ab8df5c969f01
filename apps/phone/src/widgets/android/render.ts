import { WIDGET_NAMES } from '@milestones/core/ports/widgets';
import { Image } from 'react-native';
import type { WidgetInfo, WidgetRepresentation, WidgetTaskHandlerProps } from 'react-native-android-widget';
import { SIZES, WIDGETS, type Size } from '../catalog';
import { drawWidget } from '../draw-widget';
import { paintFace } from './paint';
import { widgetStore } from './store';

const LEAST_SCALE = 0.7;
const LEAST_SCALE_OF_LARGER_SIZE = 0.8;
const MOST_SCALE = 1.15;

const fit = (size: Size, room: WidgetInfo): number =>
  Math.min(room.width / SIZES[size].width, room.height / SIZES[size].height);

/** A thumbnail can be removed between a snapshot and a redraw. The library then leaves its place empty. */
const shapeOf = (uri: string): Promise<number> =>
  Image.getSize(uri).then(
    ({ width, height }) => width / height,
    () => 1,
  );

/** Draws a placed widget at the largest of its sizes that it has room for. */
export async function renderWidget(info: WidgetInfo): Promise<WidgetRepresentation> {
  const name =
    WIDGET_NAMES.find((candidate) => WIDGETS[candidate].nativeName === info.widgetName) ?? 'record';
  const { sizes } = WIDGETS[name];
  const size = sizes.findLast((candidate) => fit(candidate, info) >= LEAST_SCALE_OF_LARGER_SIZE) ?? sizes[0];
  const snapshot = await widgetStore.snapshot();
  const kind = await widgetStore.kind(info.widgetId);

  const face = drawWidget(snapshot, { name, size, kind });
  const photo = name === 'record' ? snapshot?.records[kind]?.photo : null;
  const canvas = {
    scale: Math.min(MOST_SCALE, Math.max(LEAST_SCALE, fit(size, info))),
    photoShape: photo ? await shapeOf(photo.uri) : 1,
  };
  return {
    light: paintFace(face, { ...canvas, scheme: 'light' }),
    dark: paintFace(face, { ...canvas, scheme: 'dark' }),
  };
}

/** Answers the launcher when a widget is added, resized, restored or removed. Taps never come here. */
export async function handleWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  if (task.widgetAction === 'WIDGET_DELETED') await widgetStore.forgetKind(task.widgetInfo.widgetId);
  else task.renderWidget(await renderWidget(task.widgetInfo));
}
