import { eq } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { type Notice, notices } from './schema';

/** Oldest first. */
export function listNotices(database: Database): Notice[] {
  return database.select().from(notices).orderBy(notices.id).all();
}

export function insertNotice(database: Database, notice: Omit<Notice, 'id'>): void {
  database.insert(notices).values(notice).run();
}

export function deleteNotice(database: Database, noticeId: number): void {
  database.delete(notices).where(eq(notices.id, noticeId)).run();
}
