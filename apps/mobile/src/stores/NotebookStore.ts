import {
  MAX_OWNED_SEARCHES,
  type Member,
  type Search,
  type SearchFields,
  searchFieldsSchema,
} from '@property-visit-notes/domain';
import { compact, difference, orderBy } from 'es-toolkit';
import { action, computed, makeObservable } from 'mobx';

import type { Database } from '../database/openDatabase';
import type { SearchChanges } from '../database/SearchChanges';
import type { StoreServices } from '../services/StoreServices';
import { applySearchChanges } from './applySearchChanges';
import type { DeviceStore } from './DeviceStore';
import { LocalWriter } from './LocalWriter';
import { createShallowMap } from './observables';
import { QueueSummary } from './QueueSummary';
import type { SearchContext } from './SearchContext';
import { SearchStore } from './SearchStore';

function listPhotoPaths(search: SearchStore | undefined): string[] {
  if (!search) return [];
  return compact([
    ...search.photos.all.flatMap(({ localUri, thumbnailUri }) => [localUri, thumbnailUri]),
    ...search.drafts.all.flatMap(({ addedPhotos }) => addedPhotos.map(({ localUri }) => localUri)),
  ]);
}

/** Every search on this phone. */
export class NotebookStore {
  readonly queue: QueueSummary;
  readonly writer: LocalWriter;
  private readonly searchesById = createShallowMap<SearchStore>();

  constructor(
    database: Database,
    private readonly services: Pick<StoreServices, 'clock' | 'createId' | 'photoFiles'>,
    private readonly device: DeviceStore,
  ) {
    this.queue = new QueueSummary(database);
    this.writer = new LocalWriter(database, services.clock, device, this.queue, (changes) =>
      this.applyChanges(changes),
    );
    makeObservable(this, { searches: computed, applyChanges: action });
  }

  /** Newest first. */
  get searches(): SearchStore[] {
    return orderBy([...this.searchesById.values()], [({ record }) => record.createdAt], ['desc']);
  }

  get isFull(): boolean {
    return this.searches.filter(({ isOwner }) => isOwner).length >= MAX_OWNED_SEARCHES;
  }

  getSearch(searchId: string): SearchStore | undefined {
    return this.searchesById.get(searchId);
  }

  /** `criterionNames` are the suggested criteria, in the user's language. */
  createSearch(fields: SearchFields, criterionNames: readonly string[]): string {
    if (this.isFull) throw new RangeError(`a user owns at most ${MAX_OWNED_SEARCHES} searches`);
    const { clock, createId } = this.services;
    const { userId, account } = this.device;
    const createdAt = new Date(clock.getTime()).toISOString();
    const search: Search = {
      ...searchFieldsSchema.parse(fields),
      id: createId(),
      ownerId: userId,
      createdAt,
      updatedAt: 0,
    };
    const owner: Member = {
      userId,
      displayName: account?.displayName ?? '',
      role: 'owner',
      joinedAt: createdAt,
      isActive: true,
    };

    const { criteria } = this.createSearchStore(search);
    this.writer.commitWrites(search.id, [
      {
        changes: { search, members: [owner] },
        edit: { operation: 'create', recordType: 'search', recordId: search.id },
      },
      ...criterionNames.flatMap((name, order) =>
        criteria.buildCreationWrites(createId(), { name, order }),
      ),
    ]);
    return search.id;
  }

  /** Applies committed `changes` to memory, and deletes the photo files that nothing uses any more. */
  applyChanges(changes: SearchChanges): void {
    const { searchId, deletions = [], drafts = [] } = changes;
    const search =
      this.getSearch(searchId) ?? (changes.search && this.createSearchStore(changes.search));
    if (!search) return;

    const hasRemovedDraftPhoto = drafts.some(
      ({ visitId, addedPhotos }) =>
        addedPhotos.length < (search.drafts.byVisitId.get(visitId)?.addedPhotos.length ?? 0),
    );
    const canReleaseFiles = deletions.length > 0 || hasRemovedDraftPhoto;
    const previousPaths = canReleaseFiles ? listPhotoPaths(search) : [];

    applySearchChanges(search, changes);
    if (deletions.some(({ recordType }) => recordType === 'search')) {
      this.searchesById.delete(searchId);
    } else {
      this.searchesById.set(searchId, search);
    }

    if (canReleaseFiles) {
      this.deleteFiles(difference(previousPaths, listPhotoPaths(this.getSearch(searchId))));
    }
  }

  /** Deletes those of `storedPaths` that a crash or a failed deletion left without a record. */
  deleteOrphanedFiles(storedPaths: string[]): void {
    this.deleteFiles(difference(storedPaths, this.searches.flatMap(listPhotoPaths)));
  }

  private createSearchStore(search: Search): SearchStore {
    const { services, device, writer } = this;
    const context: SearchContext = {
      searchId: search.id,
      services,
      device,
      getNextUpdatedAt: (record) => writer.getNextUpdatedAt(record),
      commitWrites: (writes) => writer.commitWrites(search.id, writes),
    };
    return new SearchStore(context, search);
  }

  // A file that cannot be deleted now is an orphan, which the next launch deletes.
  private deleteFiles(paths: string[]): void {
    void Promise.allSettled(paths.map((path) => this.services.photoFiles.deleteFile(path)));
  }
}
