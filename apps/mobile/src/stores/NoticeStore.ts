import { action, makeObservable, observableRef } from 'mobx';

import { deleteNotice, listNotices } from '../database/notices';
import type { Database } from '../database/openDatabase';
import type { Notice } from '../database/schema';

/** What sync removed from this phone, with the text that had not been sent. */
export class NoticeStore {
  /** Oldest first. */
  all: Notice[];

  constructor(private readonly database: Database) {
    this.all = listNotices(database);
    makeObservable(this, { all: observableRef, reloadNotices: action });
  }

  dismissNotice(noticeId: number): void {
    deleteNotice(this.database, noticeId);
    this.reloadNotices();
  }

  reloadNotices(): void {
    this.all = listNotices(this.database);
  }
}
