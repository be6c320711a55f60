import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const MANUAL_PATH = join(import.meta.dirname, '../../../../docs/server.md');

/** Returns the SQL statements that the operator's manual gives to an editor. */
export function readArticleStatements() {
  const manual = readFileSync(MANUAL_PATH, 'utf8');

  function extractStatement(heading: string) {
    const statement = manual.split(`### ${heading}\n`)[1]?.match(/```sql\n(.*?)```/s)?.[1];
    if (!statement) throw new Error(`${MANUAL_PATH} has no SQL block under "${heading}"`);
    return statement;
  }

  return {
    publish: extractStatement('Publish an article'),
    edit: extractStatement('Edit an article'),
    schedule: extractStatement('Schedule an article'),
    withdraw: extractStatement('Withdraw an article'),
  };
}
