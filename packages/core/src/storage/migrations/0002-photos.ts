export const photoTables: readonly string[] = [
  // Rows are never numbered twice, because "new since" is a row number. Asset ids have no index: they come in
  // random order, so that each save of a scan would rewrite most of it.
  `create table photo_assets (
    row integer primary key autoincrement,
    asset_id text not null,
    refusal text,
    fix_id text,
    lat_e7 integer,
    lon_e7 integer,
    taken_at integer,
    header_read integer not null,
    altitude_cm integer
  )`,
  'create index photo_assets_by_fix on photo_assets (fix_id)',

  `create table photo_links (
    photo_ref_id text primary key,
    asset_id text,
    picture text not null
  ) without rowid`,
];
