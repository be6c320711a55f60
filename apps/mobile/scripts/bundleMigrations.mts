// Packs drizzle-kit's SQL files into one JSON module, which Metro, Jest and Node all import as is.
import { readFileSync, writeFileSync } from 'node:fs';

const migrationsDirectory = new URL('../src/database/migrations/', import.meta.url);

function readMigrationFile(path: string): string {
  return readFileSync(new URL(path, migrationsDirectory), 'utf8');
}

const journal = JSON.parse(readMigrationFile('meta/_journal.json')) as {
  entries: { idx: number; tag: string }[];
};
const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, '0')}`,
    readMigrationFile(`${tag}.sql`),
  ]),
);

writeFileSync(
  new URL('bundle.json', migrationsDirectory),
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
);
