import { difference, intersection } from 'es-toolkit';
import { expect } from 'vitest';

import { createFamily, createSignedInPhone, inviteMember, syncPhones } from './createFamily';
import { dropResponse, failRequest } from './FaultyNetwork';
import { applyEdit, EditHistory, type EditKind } from './randomEdits';
import type { SyncServer } from './startSyncServer';
import type { SyncPhone } from './SyncPhone';

type EditStep = { type: 'edit'; phoneIndex: number; kind: EditKind; choice: number };

/** What happens to one request. An edit is made while the response is in flight. */
type RequestEvent = 'none' | 'failRequest' | 'dropResponse' | 'killApp' | EditStep;

export type Step =
  | EditStep
  | { type: 'sync'; phoneIndex: number; requestEvents: RequestEvent[] }
  | { type: 'setOnline'; phoneIndex: number; isOnline: boolean }
  | { type: 'setClock'; phoneIndex: number; skewMs: number };

export function listRecordIds({ search }: SyncPhone) {
  return [...search.criteria.all, ...search.visits.all, ...search.photos.all].map(({ id }) => id);
}

/** Three phones that share one search and follow a schedule of steps. */
export class Simulation {
  readonly history = new EditHistory();
  private readonly recordIdsByPhone = new Map<
    SyncPhone,
    { present: string[]; removed: string[] }
  >();

  static async create(server: SyncServer) {
    const [family, parent] = await Promise.all([createFamily(server), createSignedInPhone(server)]);
    await inviteMember(family.owner, parent);
    const simulation = new Simulation(server, [family.owner, family.member, parent]);
    simulation.history.createdIds.push(family.brightnessId, family.shopsId, family.visitId);
    for (const { network } of simulation.phones) network.responseBodies = [];
    simulation.expectNoRecordToReturn();
    return simulation;
  }

  private constructor(
    private readonly server: SyncServer,
    readonly phones: SyncPhone[],
  ) {}

  async runStep(step: Step) {
    const phone = this.phones[step.phoneIndex];
    this.server.clock.advanceMs(10);
    if (step.type === 'edit') await applyEdit(step.kind, { ...step, phone, history: this.history });
    if (step.type === 'sync') await this.runSync(phone, [...step.requestEvents]);
    if (step.type === 'setOnline') phone.stores.sync.runner.setOnline(step.isOnline);
    if (step.type === 'setClock') phone.clockSkewMs = step.skewMs;
    this.expectNoRecordToReturn();
  }

  /** Ends the outages, saves the drafts, and syncs until each phone has seen the others' edits. */
  async syncUntilConverged() {
    for (const phone of this.phones) {
      const { search, stores } = phone;
      stores.sync.runner.setOnline(true);
      await applyEdit('submitDrafts', { phone, history: this.history, choice: 0 });
      search.photos.all.forEach((photo) => stores.sync.photos.retryUpload(photo));
    }
    await syncPhones(...this.phones, ...this.phones);
    this.expectNoRecordToReturn();
  }

  private async runSync(phone: SyncPhone, requestEvents: RequestEvent[]) {
    phone.network.defaultInterceptor = (sendRequest) =>
      this.runRequest(phone, requestEvents.shift() ?? 'none', sendRequest);
    expect(await phone.syncNow()).not.toBe('storageFailed');
    phone.network.defaultInterceptor = null;
    // A real backoff timer would fire at a point of the schedule that the seed does not determine.
    phone.stores.sync.photos.retryTimers.clearTimers();
  }

  private async runRequest(
    phone: SyncPhone,
    event: RequestEvent,
    sendRequest: () => Promise<Response>,
  ) {
    if (event === 'failRequest') return failRequest(sendRequest);
    if (event === 'dropResponse') return dropResponse(sendRequest);
    const response = await sendRequest();
    if (event === 'killApp') await phone.launchApp();
    if (typeof event === 'object') {
      await this.runStep(event);
      const editingPhone = this.phones[event.phoneIndex];
      if (editingPhone !== phone) await editingPhone.syncNow();
    }
    return response;
  }

  private expectNoRecordToReturn() {
    for (const phone of this.phones) {
      const previous = this.recordIdsByPhone.get(phone) ?? { present: [], removed: [] };
      const present = listRecordIds(phone);
      expect(intersection(present, previous.removed)).toEqual([]);
      const removed = [...previous.removed, ...difference(previous.present, present)];
      this.recordIdsByPhone.set(phone, { present, removed });
    }
  }
}
