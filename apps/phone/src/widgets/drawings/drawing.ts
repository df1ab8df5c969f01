/**
 * A widget is designed once, as plain data, and painted three ways: by SwiftUI, by Android's views and by the
 * preview. iOS keeps a drawing in UserDefaults, so none of its values may be null or undefined.
 */
import type { Scheme } from '@milestones/ui/theme/colors';

export type Ink = Record<Scheme, string>;

/** `fill` takes an equal share of the room left along the parent's direction, and all of the room across it. */
export type Extent = number | 'fill';

/** With no width or height, a box is as large as its children. A row centres them vertically. */
export interface Box {
  type: 'row' | 'column';
  children: Drawing[];
  width?: Extent;
  height?: Extent;
  gap?: number;
  /** Vertical, then horizontal. */
  padding?: [number, number];
  centered?: boolean;
  background?: Ink;
  outline?: Ink;
  link?: string;
}

export interface Words {
  type: 'text';
  text: string;
  face: 'figure' | 'place' | 'label' | 'caption';
  size: number;
  ink: Ink;
  /** What does not fit in these ends in an ellipsis. */
  lines: number;
}

export interface Icon {
  type: 'icon';
  /** An outline on a grid of 24, and the SF Symbol that stands for it on iOS, where a widget cannot draw paths. */
  path: string;
  symbol: string;
  size: number;
  ink: Ink;
}

/** Fills its parent both ways, and is cropped to it. */
export interface Photo {
  type: 'photo';
  uri: string;
}

export type Drawing = Box | Words | Icon | Photo;

/** A whole widget. */
export interface Face {
  content: Box;
  background: Ink;
  /** What a tap opens, outside any box that has a link of its own. */
  link: string;
}
