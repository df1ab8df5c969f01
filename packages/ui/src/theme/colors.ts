// Widgets draw with these too, so this file imports no React.
import type { Kind } from '@milestones/core/records/kinds';

export type Scheme = 'light' | 'dark';

export interface Colors {
  ground: string;
  surface: string;
  /** Quiet fills and pressed rows. */
  shoal: string;
  ink: string;
  muted: string;
  /** Text and icons on a fill of `ink`, `accent`, `danger` or a kind's colour. */
  inverse: string;
  rule: string;
  /** The outline of a control, which unlike a rule has to be seen. */
  outline: string;
  /** The graduated border, which at night would glare in `ink`. */
  neatline: string;
  accent: string;
  accentWash: string;
  danger: string;
  dangerWash: string;
  caution: string;
  cautionWash: string;
  good: string;
  scrim: string;
  /** Behind a full-screen photo, and on top of it, in either scheme. */
  darkroom: string;
  onDarkroom: string;
  kind: Record<Kind, string>;
  map: {
    sea: string;
    /** A wide stroke under the land: the shallows along a coast. */
    shallows: string;
    land: string;
    coast: string;
    border: string;
    river: string;
    graticule: string;
    visited: string;
    /** Borders between visited regions. */
    visitedBorder: string;
    /** Visited, but not in the period that the map is about. */
    earlier: string;
    selected: string;
    route: string;
    label: string;
  };
}

export const COLORS: Readonly<Record<Scheme, Colors>> = {
  light: {
    ground: '#F7FAFB',
    surface: '#FFFFFF',
    shoal: '#E4F0F5',
    ink: '#10232F',
    muted: '#4C616E',
    inverse: '#FFFFFF',
    rule: '#CFDBE1',
    outline: '#788C98',
    neatline: '#10232F',
    accent: '#A3166A',
    accentWash: '#FBEAF3',
    danger: '#B42318',
    dangerWash: '#FDECEA',
    caution: '#755300',
    cautionWash: '#FAF0D2',
    good: '#1C6E42',
    scrim: '#07131C80',
    darkroom: '#000000',
    onDarkroom: '#FFFFFF',
    kind: {
      north: '#1A5DA6',
      south: '#B2401B',
      east: '#855F00',
      west: '#06706C',
      highest: '#426E1B',
      farthest: '#6A41B0',
    },
    map: {
      sea: '#E6F3F8',
      shallows: '#C5E3F0',
      land: '#F6EAC4',
      coast: '#5C6F75',
      border: '#B3A57C',
      river: '#8FC1DA',
      graticule: '#B9D3DF',
      visited: '#E486B4',
      visitedBorder: '#A8417B',
      earlier: '#F2CBC4',
      selected: '#10232F',
      route: '#A3166A',
      label: '#33464F',
    },
  },
  dark: {
    ground: '#07131C',
    surface: '#0F202C',
    shoal: '#17303F',
    ink: '#E9F0F2',
    muted: '#9DB1BC',
    inverse: '#07131C',
    rule: '#263E4D',
    outline: '#62798A',
    neatline: '#7F97A5',
    accent: '#F58AC6',
    accentWash: '#351A30',
    danger: '#FF9C8F',
    dangerWash: '#3A1D1D',
    caution: '#EBCB7A',
    cautionWash: '#2F2A17',
    good: '#79D3A0',
    scrim: '#000000A6',
    darkroom: '#000000',
    onDarkroom: '#FFFFFF',
    kind: {
      north: '#86BDF7',
      south: '#FF9F7A',
      east: '#E8C160',
      west: '#5FD1C6',
      highest: '#A5D376',
      farthest: '#BFA5F7',
    },
    map: {
      sea: '#0B2133',
      shallows: '#123450',
      land: '#36454B',
      coast: '#7D949C',
      border: '#63777D',
      river: '#3F7597',
      graticule: '#23455C',
      visited: '#A8487F',
      visitedBorder: '#E791C0',
      earlier: '#604A63',
      selected: '#E9F0F2',
      route: '#F58AC6',
      label: '#D3DCDC',
    },
  },
};
