import { SIZES, type Size } from '@milestones/phone/widgets/catalog';
import type { Box, Drawing, Extent, Face, Words } from '@milestones/phone/widgets/drawings/drawing';
import { FILL } from '@milestones/phone/widgets/drawings/parts';
import type { Scheme } from '@milestones/ui/theme/colors';
import { FONTS } from '@milestones/ui/theme/type';
import type { CSSProperties, MouseEvent, ReactNode } from 'react';

interface Props {
  face: Face;
  size: Size;
  scheme: Scheme;
  testId: string;
  onOpen: (link: string) => void;
}

const TYPEFACES: Record<Words['face'], CSSProperties> = {
  figure: { fontFamily: FONTS.serif, fontWeight: 400 },
  place: { fontFamily: FONTS.italic, fontWeight: 400, paddingRight: 1 },
  label: { fontWeight: 700, letterSpacing: 0.7 },
  caption: { fontWeight: 400 },
};

function extent({ width, height }: Pick<Box, 'width' | 'height'>, parent: Box['type']): CSSProperties {
  const [along, across] = parent === 'row' ? [width, height] : [height, width];
  const fixed = (value?: Extent): number | undefined => (value === 'fill' ? undefined : value);
  return {
    width: fixed(width),
    height: fixed(height),
    minWidth: 0,
    minHeight: 0,
    flex: along === 'fill' ? '1 1 0' : 'none',
    alignSelf: across === 'fill' ? 'stretch' : undefined,
  };
}

function paint(drawing: Drawing, parent: Box['type'], scheme: Scheme, key?: number): ReactNode {
  if (drawing.type === 'text') {
    const clamp: CSSProperties =
      drawing.lines === 1
        ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
        : {
            display: '-webkit-box',
            WebkitBoxOrient: 'vertical',
            WebkitLineClamp: drawing.lines,
            overflowWrap: 'anywhere',
          };
    const style = {
      ...TYPEFACES[drawing.face],
      ...clamp,
      fontSize: drawing.size,
      color: drawing.ink[scheme],
    };
    return (
      <span
        key={key}
        style={{ ...style, maxWidth: '100%', flex: 'none', overflow: 'hidden', lineHeight: 1.25 }}
      >
        {`${drawing.text} `}
      </span>
    );
  }
  if (drawing.type === 'icon') {
    return (
      <svg key={key} aria-hidden width={drawing.size} height={drawing.size} viewBox="0 0 24 24" fill="none">
        <path
          d={drawing.path}
          stroke={drawing.ink[scheme]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </svg>
    );
  }
  if (drawing.type === 'photo') {
    return <img key={key} alt="" src={drawing.uri} style={{ ...extent(FILL, parent), objectFit: 'cover' }} />;
  }
  const style: CSSProperties = {
    ...extent(drawing, parent),
    display: 'flex',
    boxSizing: 'border-box',
    flexDirection: drawing.type,
    alignItems: drawing.centered || drawing.type === 'row' ? 'center' : 'start',
    justifyContent: drawing.centered ? 'center' : 'start',
    gap: drawing.gap,
    paddingBlock: drawing.padding?.[0],
    paddingInline: drawing.padding?.[1],
    background: drawing.background?.[scheme],
    border: drawing.outline && `1px solid ${drawing.outline[scheme]}`,
  };
  return (
    <span key={key} data-link={drawing.link} style={style}>
      {drawing.children.map((child, index) => paint(child, drawing.type, scheme, index))}
    </span>
  );
}

/** Paints the drawing that a phone's widget is handed. */
export function Widget({ face, size, scheme, testId, onOpen }: Props): ReactNode {
  const { width, height } = SIZES[size];
  const open = ({ target }: MouseEvent): void =>
    onOpen((target as Element).closest('[data-link]')?.getAttribute('data-link') ?? face.link);
  return (
    <button
      className="widget"
      data-testid={testId}
      style={{ width, height, background: face.background[scheme] }}
      onClick={open}
    >
      {paint(face.content, 'column', scheme)}
    </button>
  );
}
