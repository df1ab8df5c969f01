// Draws the examples that Android's widget picker shows into apps/phone/assets/. iOS shows the widgets themselves.
import { readFileSync } from 'node:fs';
import { WIDGET_NAMES, type WidgetRecord, type WidgetSnapshot } from '@milestones/core/ports/widgets';
import { chromiumOptions } from '@milestones/test/browser/chromium';
import { fromRoot } from '@milestones/test/node/project-root';
import { FONTS } from '@milestones/ui/theme/type';
import { chromium } from '@playwright/test';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { fontFile } from '@milestones/phone/config/widgets';
import { DEFAULT_KIND, WIDGETS } from '@milestones/phone/widgets/catalog';
import { drawWidget } from '@milestones/phone/widgets/draw-widget';
import { Widget } from '@milestones/preview/widget';

const record = (value: string, placeInFull: string): WidgetRecord => ({
  value,
  place: placeInFull.split(',')[0],
  placeInFull,
  date: 'Jun 21, 2026',
  link: '',
  photo: null,
});

const EXAMPLE: WidgetSnapshot = {
  records: {
    north: record('69.65° N', 'Tromsø, Norway'),
    south: record('33.92° S', 'Cape Town'),
    east: record('139.69° E', 'Tokyo'),
    west: record('123.12° W', 'Vancouver'),
    highest: record('3,399 m', 'Cusco'),
    farthest: record('10,850 km', 'Singapore'),
  },
  regions: {
    countries: { visited: 24, total: 197 },
    continents: { visited: 5, total: 7 },
    usStates: { visited: 9, total: 50 },
  },
};

const styles = [
  'button { font-family: sans-serif }',
  readFileSync(fromRoot('apps/preview/src/panel/home-screen.css'), 'utf8'),
  ...Object.values(FONTS).map(
    (font) =>
      `@font-face { font-family: ${font}; src: url(data:font/ttf;base64,${readFileSync(fontFile(font), 'base64')}) }`,
  ),
];

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ deviceScaleFactor: 3 });
for (const name of WIDGET_NAMES) {
  const [size] = WIDGETS[name].sizes;
  const face = drawWidget(EXAMPLE, { name, size, kind: DEFAULT_KIND });
  const widget = createElement(Widget, {
    face,
    size,
    scheme: 'light',
    testId: name,
    onOpen: () => undefined,
  });
  await page.setContent(`<style>${styles.join('\n')}</style>${renderToStaticMarkup(widget)}`);
  await page
    .getByTestId(name)
    .screenshot({ path: fromRoot(`apps/phone/assets/widget-${name}.png`), omitBackground: true });
}
await browser.close();
