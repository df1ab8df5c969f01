const MB = 1024 * 1024;
const GB = 1024 * MB;

/** What one import may hold. Each is well above the largest real export, a Takeout of 4 GB. */
export const IMPORT_LIMITS = {
  /** Of one file, unpacked. */
  fileBytes: 16 * GB,
  points: 30_000_000,
  /** Of one track: more than 50 a second. */
  pointsAnHour: 200_000,
  tracks: 100_000,
  /** Levels of JSON or XML. */
  nesting: 64,
  /** One line of a CSV or OwnTracks file. */
  lineBytes: MB,
  /** One text or number. A KML line keeps all its coordinates in one text. */
  valueBytes: 32 * MB,
  /** The values within one entry, such as the coordinates of a GeoJSON line or a KML track. */
  entryValues: 8_000_000,
  zipEntries: 200_000,
  /** Archives within archives, such as a KMZ in a zip. */
  zipDepth: 3,
  /** An archive within an archive has to be unpacked into memory. */
  innerZipBytes: 128 * MB,
  /** How many times its packed size a file may unpack to. Location histories reach about 40. */
  zipExpansion: 250,
} as const;
