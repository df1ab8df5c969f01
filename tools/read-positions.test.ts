import { readPositions } from './read-positions';

const read = (text) => readPositions('spots.csv', Buffer.from(text));

test.each([
  ['a clean table', 'lat,lon\n48.5,2.25\n-33.5,-70.75\n'],
  ['no header', '48.5,2.25\n-33.5,-70.75'],
  ['other names, in another order', 'Name,Longitude,Latitude\n"Here, there",2.25,48.5\nB,-70.75,-33.5'],
  ['a spreadsheet’s export', '\ufeffMy spots;\r\n;\r\nLAT;LON\r\n48,5;2,25\r\n;\r\n-33,5;-70,75\r\n'],
  ['degrees and minutes', 'lat\tlng\n48°30′N\t2°15′E\n33°30′S\t70°45′W\n'],
])('reads %s', (_, text) => {
  expect(read(text)).toEqual([
    { lat: 48.5, lon: 2.25 },
    { lat: -33.5, lon: -70.75 },
  ]);
});

test.each([
  ['a,b\n1,2\n', 'spots.csv needs to be a CSV file in UTF-8, with columns named “lat” and “lon”.'],
  ['lat,lon\n1,2\n95,2\n', 'spots.csv has no position in row 3: “95”, “2”.'],
  ['name,lat,lon\nHome,,\n', 'spots.csv has no position in row 2'],
  ['lat,lon\n48,5,2,25\n', 'spots.csv has more values in row 2'],
])('says what is wrong with %j', (text, message) => {
  expect(() => read(text)).toThrow(message);
});
