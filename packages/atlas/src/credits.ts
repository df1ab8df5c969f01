export interface DataCredit {
  /** What the app uses it for. */
  use: string;
  source: string;
  licence: string;
  url: string | null;
}

export const DATA_CREDITS: readonly DataCredit[] = [
  {
    use: 'Borders and time zones',
    source: '© OpenStreetMap contributors',
    licence: 'Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { use: 'Towns and their names', source: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  { use: 'Maps', source: 'Natural Earth', licence: 'Public domain', url: 'https://www.naturalearthdata.com' },
  { use: 'US states', source: 'US Census Bureau', licence: 'Public domain', url: 'https://www.census.gov' },
  { use: 'Airports', source: 'OurAirports', licence: 'Public domain', url: 'https://ourairports.com' },
  {
    use: 'Sea level',
    source: 'EGM96, by NGA and NASA',
    licence: 'Public domain',
    url: 'https://earth-info.nga.mil',
  },
  {
    use: 'Landmarks, parks, summits and capes',
    source: 'This app’s own list',
    licence: 'Model-labelled',
    url: null,
  },
];
