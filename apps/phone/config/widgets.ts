import { relative } from 'node:path';
import { WIDGET_NAMES, type WidgetName } from '@milestones/core/ports/widgets';
import { ALL_KINDS, KINDS } from '@milestones/core/records/kinds';
import { FONTS } from '@milestones/ui/theme/type';
import type { ExpoConfig } from 'expo/config';
import type { Widget as AndroidWidget } from 'react-native-android-widget';
import { DEFAULT_KIND, SIZES, WIDGETS } from '../src/widgets/catalog';

const KIND_PARAMETER = {
  title: 'Record',
  type: 'enum',
  default: DEFAULT_KIND,
  values: ALL_KINDS.map((kind) => ({ name: KINDS[kind].title, value: kind })),
};

function iosWidget(name: WidgetName): object {
  const { nativeName, title, description, sizes } = WIDGETS[name];
  return {
    name: nativeName,
    displayName: title,
    description,
    ios: {
      supportedFamilies: sizes.map((size) => SIZES[size].family),
      contentMarginsDisabled: true,
      ...(name === 'record' && { configuration: { title: 'Record', parameters: { kind: KIND_PARAMETER } } }),
    },
  };
}

function androidWidget(name: WidgetName): AndroidWidget {
  const { nativeName, title, description, sizes } = WIDGETS[name];
  const isSmall = sizes[0] === 'small';
  return {
    name: nativeName,
    label: title,
    description,
    minWidth: isSmall ? '110dp' : '250dp',
    minHeight: '110dp',
    targetCellWidth: isSmall ? 2 : 4,
    targetCellHeight: 2,
    previewImage: `./assets/widget-${name}.png`,
    resizeMode: 'horizontal|vertical',
    ...(name === 'record' && { widgetFeatures: 'reconfigurable' }),
  };
}

export const fontFile = (font: string): string =>
  require.resolve(`@expo-google-fonts/source-serif-4/${font.replace('SourceSerif4_', '')}/${font}.ttf`);

export const widgetPlugins = (appId: string, projectRoot: string): NonNullable<ExpoConfig['plugins']> => [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appId}.widgets`,
      groupIdentifier: `group.${appId}`,
      widgets: WIDGET_NAMES.map(iosWidget),
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: Object.values(FONTS).map((font) => relative(projectRoot, fontFile(font))),
      widgets: WIDGET_NAMES.map(androidWidget),
    },
  ],
];
