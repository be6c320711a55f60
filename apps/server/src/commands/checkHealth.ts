import { sql } from 'drizzle-orm';

import type { CommandContext } from './CommandContext';

export async function checkHealth({ database }: CommandContext): Promise<{ status: 'ok' }> {
  await database.execute(sql`select 1`);
  return { status: 'ok' };
}
