import type { TestDatabase } from './createTestDatabase';

/** Returns every row of every table as one text. */
export async function dumpDatabase(database: TestDatabase): Promise<string> {
  const [row] = await database.query("select schema_to_xml('public', false, false, '') as dump");
  return row?.dump;
}
