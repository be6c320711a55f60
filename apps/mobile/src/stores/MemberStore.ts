import type { Member } from '@property-visit-notes/domain';
import { sortBy } from 'es-toolkit';
import { makeObservable } from 'mobx';

import { cachedComputed, createShallowMap } from './observables';
import type { SearchContext } from './SearchContext';

export class MemberStore {
  /** Includes inactive members, whose names still credit the visits that they added. */
  readonly byUserId = createShallowMap<Member>();

  constructor(private readonly context: SearchContext) {
    makeObservable(this, { active: cachedComputed });
  }

  /** The user first, then the others in the order in which they joined. */
  get active(): Member[] {
    const { userId } = this.context.device;
    const activeMembers = [...this.byUserId.values()].filter((member) => member.isActive);
    return sortBy(activeMembers, [(member) => (member.userId === userId ? 0 : 1), 'joinedAt']);
  }

  get isShared(): boolean {
    return this.active.length > 1;
  }
}
