import type { Scheme } from '@milestones/ui/theme/colors';
import { FONTS } from '@milestones/ui/theme/type';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type ImageWidgetSource,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { wordsOf } from '../draw-widget';
import type { Box, Drawing, Extent, Face, Ink, Words } from '../drawings/drawing';
import { FILL } from '../drawings/parts';

const CORNER_RADIUS = 20;
const PHOTO_HEIGHT = 160;

const TYPEFACES: Record<Words['face'], TextWidgetStyle> = {
  figure: { fontFamily: FONTS.serif },
  place: { fontFamily: FONTS.italic },
  label: { fontWeight: '700' },
  caption: {},
};

export interface Canvas {
  scheme: Scheme;
  /** Launchers differ widely in the size of a cell, so the drawing is scaled to the widget. */
  scale: number;
  /** Width over height. The library stretches a picture to the size that it is told before it crops it. */
  photoShape: number;
}

const opens = (uri: string): object => ({ clickAction: 'OPEN_URI', clickActionData: { uri } });

/** Paints a drawing with Android's views. */
export function paintFace(face: Face, { scheme, scale, photoShape }: Canvas): ReactElement {
  const color = (ink: Ink): HexColor => ink[scheme] as HexColor;

  function extent({ width, height }: Pick<Box, 'width' | 'height'>, parent: Box['type']): FlexWidgetStyle {
    const length = (value: Extent | undefined, along: boolean): FlexWidgetStyle['width'] => {
      if (value === 'fill') return along ? 0 : 'match_parent';
      return value === undefined ? 'wrap_content' : Math.max(1, value * scale);
    };
    return {
      width: length(width, parent === 'row'),
      height: length(height, parent === 'column'),
      flex: (parent === 'row' ? width : height) === 'fill' ? 1 : 0,
    };
  }

  function paint(drawing: Drawing, parent: Box['type'], key: number): ReactElement {
    switch (drawing.type) {
      case 'text':
        return (
          <TextWidget
            key={key}
            text={drawing.text}
            maxLines={drawing.lines}
            truncate="END"
            allowFontScaling={false}
            style={{ ...TYPEFACES[drawing.face], fontSize: drawing.size * scale, color: color(drawing.ink) }}
          />
        );
      case 'icon':
        return (
          <SvgWidget
            key={key}
            style={{ width: drawing.size * scale, height: drawing.size * scale }}
            svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${drawing.path}" fill="none" stroke="${color(drawing.ink)}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`}
          />
        );
      case 'photo':
        return (
          <FlexWidget key={key} style={extent(FILL, parent)}>
            <ImageWidget
              // Its Java reads file addresses, though its types leave them out.
              image={drawing.uri as ImageWidgetSource}
              imageWidth={Math.max(1, PHOTO_HEIGHT * photoShape)}
              imageHeight={PHOTO_HEIGHT}
              resizeMode="cover"
              style={{ width: 'match_parent', height: 'match_parent' }}
            />
          </FlexWidget>
        );
      default:
        return paintBox(drawing, parent, key);
    }
  }

  function paintBox(box: Box, parent: Box['type'], key: number): ReactElement {
    const [vertical, horizontal] = box.padding ?? [0, 0];
    const style: FlexWidgetStyle = {
      ...extent(box, parent),
      flexDirection: box.type,
      flexGap: (box.gap ?? 0) * scale,
      paddingVertical: vertical * scale,
      paddingHorizontal: horizontal * scale,
      alignItems: box.centered || box.type === 'row' ? 'center' : 'flex-start',
      justifyContent: box.centered ? 'center' : 'flex-start',
      ...(box.background && { backgroundColor: color(box.background) }),
      ...(box.outline && { borderWidth: 1, borderColor: color(box.outline) }),
    };
    const tap = box.link && { ...opens(box.link), accessibilityLabel: wordsOf(box).join(', ') };
    return (
      <FlexWidget key={key} style={style} {...tap}>
        {box.children.map((child, index) => paint(child, box.type, index))}
      </FlexWidget>
    );
  }

  return (
    <FlexWidget
      {...opens(face.link)}
      accessibilityLabel={wordsOf(face.content).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: color(face.background),
        borderRadius: CORNER_RADIUS,
        overflow: 'hidden',
      }}
    >
      {paintBox(face.content, 'column', 0)}
    </FlexWidget>
  );
}
