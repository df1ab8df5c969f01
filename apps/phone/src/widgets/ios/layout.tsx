import { HStack, Image, Link, Rectangle, Text, VStack, type ImageProps } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  aspectRatio,
  background,
  border,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  italic,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
  type ModifierConfig,
} from '@expo/ui/swift-ui/modifiers';
import type { Kind } from '@milestones/core/records/kinds';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { Box, Drawing, Face, Words } from '../drawings/drawing';

export interface LayoutProps {
  /** By family, or for the single record by "family/kind". Missing until the app has written a snapshot. */
  faces?: Record<string, Face | undefined>;
}

export interface Configuration {
  kind: Kind;
}

/**
 * Paints a drawing with SwiftUI. The directive turns this function into text, which the widget extension runs in a
 * runtime of its own, where the names imported above are globals and nothing else of this app exists.
 */
export function layout(
  props: LayoutProps,
  environment: WidgetEnvironment<Configuration | undefined>,
): ReactElement {
  'widget';
  const scheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const kind = environment.configuration ? '/' + environment.configuration.kind : '';
  const face = props.faces && props.faces[environment.widgetFamily + kind];

  function typeface(words: Words): ModifierConfig[] {
    const size = words.size;
    switch (words.face) {
      case 'figure':
        return [
          font({ size, weight: 'semibold', design: 'serif' }),
          monospacedDigit(),
          minimumScaleFactor(0.6),
        ];
      case 'place':
        return [font({ size, design: 'serif' }), italic()];
      case 'label':
        return [font({ size, weight: 'bold' }), kerning(0.7), minimumScaleFactor(0.8)];
      case 'caption':
        return [font({ size })];
    }
  }

  function extent(box: Box): ModifierConfig[] {
    const alignment = box.centered ? 'center' : box.type === 'row' ? 'leading' : 'topLeading';
    const frames: ModifierConfig[] = [];
    if (box.width === 'fill') frames.push(frame({ minWidth: 0, maxWidth: Infinity, alignment }));
    else if (box.width) frames.push(frame({ width: box.width, alignment }));
    if (box.height === 'fill') frames.push(frame({ minHeight: 0, maxHeight: Infinity, alignment }));
    else if (box.height) frames.push(frame({ height: box.height, alignment }));
    return frames;
  }

  function paintBox(box: Box, parent: Box['type']): ReactElement {
    // A stack shares its room out evenly, unless what must not be squeezed is served first.
    const priority = layoutPriority((parent === 'row' ? box.width : box.height) === 'fill' ? 0 : 1);
    const fill = box.background ? box.background[scheme] : '#00000000';
    if (box.children.length === 0) {
      return <Rectangle modifiers={[foregroundStyle(fill)].concat(extent(box), priority)} />;
    }

    const inset = box.padding || [0, 0];
    const modifiers = [padding({ vertical: inset[0], horizontal: inset[1] })].concat(
      extent(box),
      background(fill),
    );
    if (box.outline) modifiers.push(border({ color: box.outline[scheme], width: 1 }));
    modifiers.push(priority);
    const children = box.children.map((child) => paint(child, box.type));
    const stack =
      box.type === 'row' ? (
        <HStack spacing={box.gap || 0} modifiers={modifiers}>
          {children}
        </HStack>
      ) : (
        <VStack spacing={box.gap || 0} alignment={box.centered ? 'center' : 'leading'} modifiers={modifiers}>
          {children}
        </VStack>
      );
    return box.link ? <Link destination={box.link}>{stack}</Link> : stack;
  }

  function paint(drawing: Drawing, parent: Box['type']): ReactElement {
    if (drawing.type === 'text') {
      const style = [foregroundStyle(drawing.ink[scheme]), lineLimit(drawing.lines), layoutPriority(1)];
      return <Text modifiers={typeface(drawing).concat(style)}>{drawing.text}</Text>;
    }
    if (drawing.type === 'icon') {
      return (
        <Image
          systemName={drawing.symbol as ImageProps['systemName']}
          size={drawing.size * 0.75}
          color={drawing.ink[scheme]}
          modifiers={[frame({ width: drawing.size, height: drawing.size }), accessibilityHidden(true)]}
        />
      );
    }
    if (drawing.type === 'photo') {
      return (
        <Image
          uiImage={drawing.uri}
          modifiers={[
            resizable(),
            widgetAccentedRenderingMode('desaturated'),
            aspectRatio({ contentMode: 'fill' }),
            frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity }),
            clipped(),
            accessibilityHidden(true),
          ]}
        />
      );
    }
    return paintBox(drawing, parent);
  }

  if (!face) {
    const ground = containerBackground(scheme === 'dark' ? 'black' : 'white', 'widget');
    return (
      <VStack modifiers={[ground]}>
        <Text modifiers={[font({ size: 15, design: 'serif' }), italic()]}>Open Milestones</Text>
      </VStack>
    );
  }
  return (
    <VStack modifiers={[containerBackground(face.background[scheme], 'widget'), widgetURL(face.link)]}>
      {paintBox(face.content, 'column')}
    </VStack>
  );
}
