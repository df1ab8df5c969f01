// Android's widgets. On iOS, React Native takes widgets.ios.ts in place of this file.
import type { Widgets } from '@milestones/core/ports/widgets';
import { createElement, lazy } from 'react';
import {
  getWidgetInfo,
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
} from 'react-native-android-widget';
import { handleWidgetTask, renderWidget } from '../widgets/android/render';
import { widgetStore } from '../widgets/android/store';
import { WIDGETS } from '../widgets/catalog';

const ChooseKindScreen = lazy(() => import('../screens/choose-kind-screen'));

/** Must be called while the entry file is evaluated: the launcher starts the app just to have a widget drawn. */
export function registerWidgets(): Widgets {
  registerWidgetTaskHandler(handleWidgetTask);
  registerWidgetConfigurationScreen((props) => createElement(ChooseKindScreen, props));

  return {
    rationed: false,
    async show(snapshot, changed) {
      await widgetStore.saveSnapshot(snapshot);
      for (const name of changed) {
        const widgetName = WIDGETS[name].nativeName;
        // The call for all widgets of a name resolves before it has drawn them, and a wake could end first.
        for (const { widgetId } of await getWidgetInfo(widgetName)) {
          await requestWidgetUpdateById({ widgetName, widgetId, renderWidget });
        }
      }
    },
  };
}
