export const displacedOriginTables: readonly string[] = [
  'create table displaced_origins (fix_id text not null, origin text not null)',
];
