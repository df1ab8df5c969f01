import { openParser } from './formats';

/** Reads in pieces of three bytes, which splits every token and every degree sign. */
function read(content) {
  const bytes = new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content));
  const [readings, flights] = [[], []];
  const add = (reading, track = '') => readings.push({ ...reading, track });
  const parser = openParser(bytes, {
    add,
    addEach: (count, make, track) => Array.from({ length: count }, (_, index) => add(make(index), track)),
    flight: (...times) => flights.push(times),
  });
  for (let at = 0; at < bytes.length; at += 3) parser.write(bytes.subarray(at, at + 3));
  return { format: parser.end(), readings, flights };
}

const T0 = '2024-03-05T10:00:00Z';
const T1 = '2024-03-05T12:00:00Z';
const [t0, t1] = [T0, T1].map(Date.parse);

test('Takeout Records: unsigned overflow, old timestamps, nested times and devices', () => {
  const locations = [
    {
      activity: [{ timestamp: T1 }],
      latitudeE7: 400000000,
      longitudeE7: 3444967296,
      altitude: 250,
      timestamp: T0,
      deviceTag: 1,
    },
    { timestampMs: String(t1), latitudeE7: 3954967296, longitudeE7: 185000000, accuracy: 13, deviceTag: 2 },
  ];
  expect(read(`\ufeff${JSON.stringify({ locations })}`)).toMatchObject({
    format: 'Google Takeout Records',
    readings: [
      { lat: 40, lon: -85, time: t0, altitudeM: 250, ellipsoidal: true, track: '1' },
      { lat: -34, lon: 18.5, time: t1, accuracyM: 13, track: '2' },
    ],
  });
});

test('Semantic History: only the chosen type, or else the best guess, makes a flight', () => {
  const duration = { startTimestamp: T0, endTimestampMs: String(t1) };
  const guesses = (...types) => types.map((activityType) => ({ activityType }));
  const journey = (more) => ({
    activitySegment: {
      startLocation: { latitudeE7: 1e7, longitudeE7: 2e7 },
      endLocation: { latitudeE7: 5e7, longitudeE7: 6e7 },
      simplifiedRawPath: { points: [{ latE7: 3e7, lngE7: 4e7, timestamp: T0, accuracyMeters: 9 }] },
      waypointPath: { waypoints: [{ latE7: 7e7, lngE7: 8e7 }] },
      duration,
      ...more,
    },
  });
  const flightsOf = (more) => read({ timelineObjects: [journey(more)] }).flights;
  expect(flightsOf({ activityType: 'FLYING' })).toEqual([[t0, t1]]);
  expect(flightsOf({ activities: guesses('FLYING', 'IN_BUS') })).toEqual([[t0, t1]]);
  expect(flightsOf({ activities: guesses('IN_BUS', 'FLYING') })).toEqual([]);
  expect(flightsOf({ activityType: 'IN_TRAIN', activities: guesses('FLYING') })).toEqual([]);

  const others = [{ latitudeE7: 1, longitudeE7: 1 }];
  const placeVisit = {
    location: { latitudeE7: 9e7, longitudeE7: 9e7 },
    duration,
    otherCandidateLocations: others,
  };
  expect(read({ timelineObjects: [journey(), { placeVisit }] }).readings).toMatchObject([
    { lat: 1, lon: 2, time: t0 },
    { lat: 3, lon: 4, accuracyM: 9 },
    { lat: 5, lon: 6, time: t1 },
    { lat: 7, lon: 8, time: null },
    { lat: 9, lon: 9, time: t0 },
  ]);
});

test('Timeline from Android', () => {
  const activity = {
    start: { latLng: '1.5°, -2.5°' },
    end: { latLng: '3Â°, 4Â°' },
    topCandidate: { type: 'FLYING' },
  };
  const timeline = {
    semanticSegments: [
      { startTime: T0, endTime: T1, activity },
      { startTime: T0, timelinePath: [{ point: '5, 6', time: '2024-03-05T11:01:32+09:00' }] },
      {
        startTime: T1,
        startTimeTimezoneUtcOffsetMinutes: 120,
        visit: { topCandidate: { placeLocation: { latLng: '7°, 8°' } } },
      },
    ],
    rawSignals: [
      { wifiScan: {} },
      { position: { LatLng: '9°, 10°', accuracyMeters: 13, altitudeMeters: 90, timestamp: T0 } },
    ],
    userLocationProfile: { frequentPlaces: [{ placeLocation: '11°, 12°' }] },
  };
  expect(read(timeline)).toMatchObject({
    format: 'Google Timeline',
    flights: [[t0, t1]],
    readings: [
      { lat: 1.5, lon: -2.5, time: t0 },
      { lat: 3, lon: 4, time: t1 },
      { lat: 5, lon: 6, time: Date.parse('2024-03-05T02:01:32Z') },
      { lat: 7, lon: 8, time: t1 },
      { lat: 9, lon: 10, time: t0, accuracyM: 13, altitudeM: 90 },
    ],
  });
});

test('Timeline from iOS: a path offset of "15" is 15 minutes', () => {
  const timeline = [
    { startTime: T0, endTime: T1, timelineMemory: { destinations: [] } },
    {
      startTime: T0,
      endTime: T1,
      timelinePath: [{ point: 'geo:1.5,-2.5', durationMinutesOffsetFromStartTime: '15' }],
    },
    {
      startTime: T0,
      endTime: T1,
      activity: { start: 'geo:3,4', end: 'geo:5,6', topCandidate: { type: 'flying' } },
    },
  ];
  expect(read(timeline)).toMatchObject({
    flights: [[t0, t1]],
    readings: [{ lat: 1.5, lon: -2.5, time: t0 + 15 * 60_000 }, { lat: 3 }, { lat: 5 }],
  });
});

test('Timeline Edits give accuracy in millimetres', () => {
  const position = { point: { latE7: 1e7, lngE7: -2e7 }, accuracyMm: 12_000, timestamp: T0 };
  const { readings } = read({
    timelineEdits: [{ placeAggregates: {} }, { rawSignal: { signal: { position } } }],
  });
  expect(readings).toMatchObject([{ lat: 1, lon: -2, time: t0, accuracyM: 12 }]);
});

test('GPX: an empty segment, a prefix, broken entities, and times that are not the point’s', () => {
  const gpx = `\n<?xml version="1.0"?><!-- by hand --><g:gpx xmlns:g="x"><metadata><time>${T1}</time></metadata>
    <wpt lat="1" lon="2"><name>Bed & Breakfast&nbsp;&#55357;&#56832; &#1</name></wpt>
    <trk><trkseg/><trkseg></trkseg><trkseg><g:trkpt lon=" -4.5" lat="3,5"><ele>-14.6</ele><time><![CDATA[${T0}]]></time>
      <extensions><time>${T1}</time><hAcc>2.5</hAcc></extensions></g:trkpt></trkseg></trk>
    <trk><trkseg><trkpt lat="5" lon="6"><time>${T1}</time></trkpt></trkseg></trk></g:gpx>`;
  expect(read(gpx)).toMatchObject({
    format: 'GPX',
    readings: [
      { lat: 1, lon: 2, time: null, track: '' },
      { lat: 3.5, lon: -4.5, time: t0, altitudeM: -14.6, accuracyM: 2.5, track: '1' },
      { lat: 5, lon: 6, time: t1, track: '2' },
    ],
  });
});

test('KML: times pair with coordinates by their order, and a line has none', () => {
  const kml = `<kml><Document>
    <Placemark><LookAt><gx:TimeStamp><when>2001</when></gx:TimeStamp></LookAt>
      <Point><coordinates> 2,1,0 </coordinates></Point><TimeSpan><begin>${T0}</begin><end>${T1}</end></TimeSpan></Placemark>
    <Placemark><gx:Track><when>${T0}</when><when>${T1}</when><gx:coord/><gx:coord>4 3 405</gx:coord></gx:Track></Placemark>
    <Placemark><LineString><coordinates>6,5 <!-- pause --> 8,7</coordinates></LineString></Placemark>
  </Document></kml>`;
  expect(read(kml).readings).toMatchObject([
    { lat: 1, lon: 2, time: t0, altitudeM: null },
    { lat: 3, lon: 4, time: t1, altitudeM: 405 },
    { lat: 5, lon: 6, time: null },
    { lat: 7, lon: 8, time: null },
  ]);
});

test('KML: coordinates with decimal commas are no position', () => {
  const kml = '<kml><Placemark><Point><coordinates>13,40,52,52</coordinates></Point></Placemark></kml>';
  expect(read(kml).readings).toMatchObject([{ lat: NaN }]);
});

test('GeoJSON: points and timed lines, as a collection, under another key, or one to a line', () => {
  const features = [
    {
      geometry: { type: 'Point', coordinates: ['2', '1'] },
      properties: { timestamp: t0 / 1000, altitude: 17 },
    },
    { geometry: null, properties: null },
    {
      geometry: { type: 'MultiLineString', coordinates: [[[4, 3, 156]], [[6, 5]]] },
      properties: { coordinateProperties: { times: [[T0], [T1]] } },
    },
  ];
  for (const content of [
    { features },
    { locations: features },
    features.map((each) => JSON.stringify(each)).join('\n'),
  ]) {
    expect(read(content)).toMatchObject({
      format: 'GeoJSON',
      readings: [
        { lat: 1, lon: 2, time: t0, altitudeM: 17 },
        { lat: 3, lon: 4, time: t0, altitudeM: 156 },
        { lat: 5, lon: 6, time: t1 },
      ],
    });
  }
});

test('a plain list of points, without the regions that OwnTracks watches', () => {
  const waypoints = [{ _type: 'waypoint', lat: 3, lon: 4, tst: t0 / 1000 }];
  expect(read({ locations: [{ lat: 1, lon: 2, time: t0 / 1000 }], waypoints }).readings).toMatchObject([
    { lat: 1, lon: 2, time: t0 },
  ]);
});

test('OwnTracks: locations only, at the time of the message', () => {
  const log = `${T1}\t-\t{"_type":"lwt","tst":1}\n${T1}  *   {"_type":"location","lat":1,"lon":2,"acc":14,"tst":${t0 / 1000},"tid":"a"}\n`;
  expect(read(log)).toMatchObject({
    format: 'OwnTracks',
    readings: [{ lat: 1, lon: 2, time: t0, accuracyM: 14, track: 'a' }],
  });
  expect(() => read(log.slice(0, -9))).toThrow('cut off');
});

describe('CSV', () => {
  test.each([
    ['plain', `time,lat,lon,ele\n${T0},-33.5,18.25,1524\n`],
    ['with semicolons and decimal commas', `Zeit;Breite;Länge;Höhe\r\n${T0};-33,5;18,25;1.524,0\r\n;;;\r\n`],
    ['with tabs and old line ends', `TIME\tLAT \tLON\tALT\r${T0}\t−33.5\t18.25\t1524`],
    [
      'under a title',
      `sep=,\nMy trip, with "lat" and lon\n\ntime,lat,lon,ele\n\n${T0}, -33.5, 18.25,"1,524"\nTotal,-33.5,18.25,1524`,
    ],
    ['in feet', `time,Latitude (deg),Longitude (deg),Altitude (ft)\n${T0},(33.5),18.25,5000`],
    ['with a row of units', `time,lat,lon,ele\nUTC,deg,deg,ft\n2024-03-05 10:00,33.5-,18.25,5000`],
    [
      'with hemispheres',
      `DATE,UTC TIME,LATITUDE N/S,LONGITUDE E/W,HEIGHT\n240305,100000,33.5S,18°15′E,1524 m`,
    ],
    ['with hemispheres apart', `time,lat,N/S,lon,E/W,ele\n${T0},33.5,S,18.25,E,1524`],
    ['with a mark for feet', `time,lat,lon,ele\n${T0},-33.5,18.25,"5,000'"`],
    ['with a column of units', `time,lat,lon,Elevation,Elevation unit\n${T0},-33.5,18.25,5000,ft`],
    ['in millimetres', `time,lat,lon,height_mm\n${T0},-33.5,18.25,1524000`],
    [
      'from exiftool',
      `GPSDateTime,GPSLatitude,GPSLongitude,GPSAltitude\n2024:03:05 10:00:00Z,"33 deg 30' 0.00"" S",18.25,1524 m Above Sea Level`,
    ],
    ['with its zone in the header', `"Date Time, GMT-07:00",lat,lon,ele\n2024-03-05 03:00,-33.5,18.25,1524`],
    ['with midnight on its dates', `date,time,lat,lon,ele\n2024-03-05 00:00:00,10:00Z,-33.5,18.25,1524`],
    ['with when each row was written', `date,lat,lon,ele,created_at\n${T0},-33.5,18.25,1524,${T1}`],
    ['in grouped E7', `time;latitudeE7;longitudeE7;ele\n${T0};-335.000.000;182.500.000;1524`],
    ['in E7', `timestampMs,latitudeE7,longitudeE7,altitude\n${t0},-335000000,182500000,1524`],
    ['with a note of two lines', `note,time,lat,lon,ele,\n"a ""b"",\nc",${T0},-33.5,18.25,1524,`],
  ])('%s', (_how, table) => {
    expect(read(table).readings).toMatchObject([
      { lat: -33.5, lon: 18.25, time: t0, zoneless: false, altitudeM: 1524 },
    ]);
  });

  test('tables that were pasted together each go by their own header', () => {
    const { readings } = read(`time,lat,lon\n${T0},48,2\ntime,lon,lat\n${T1},2,48\n`);
    expect(readings.map(({ lat }) => lat)).toEqual([48, 48]);
  });

  const dated = (...dates) => `date,lat,lon\n${dates.map((date) => `${date},1,2\n`).join('')}`;
  const datesIn = (table) =>
    read(table).readings.map(({ time }) => new Date(time).toISOString().slice(0, 10));

  test('a later date settles whether days or months come first', () => {
    expect(datesIn(dated('03/04/2024', '13/04/2024'))).toEqual(['2024-04-03', '2024-04-13']);
    expect(datesIn(dated('03/04/2024', '03/14/2024', '04/01/2024'))).toEqual([
      '2024-03-04',
      '2024-03-14',
      '2024-04-01',
    ]);
  });

  test.each([
    [dated('03/03/2024', '03/04/2024'), 'row 3, “03/04/2024”, that could be day first or month first'],
    [
      dated('13/04/2024', '04/14/2024'),
      'row 3, “04/14/2024”, that has its day and month the other way round',
    ],
    [`time,lat,lon\n${T0},52,52,13,40\n`, 'more values in row 2 than it has columns'],
    [`time,lat,lon,ele\n${T0},1,2,3\n${T1},1,2`, 'cut off'],
    [`time,lat,lon,note\n${T0},1,2,"open\n${T1},1,2,\n`, 'a quote in row 2 is never closed'],
    [
      `time,lat,lon,note\r\n${T0},1,2,\r\n${T0},1,2,"Big" hill\r\n${T1},1,2,"x"\r\n`,
      'a quote in row 3 is never closed',
    ],
  ])('refuses %j', (table, cause) => expect(() => read(table)).toThrow(cause));
});
