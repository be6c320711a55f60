import { expect, onTestFinished } from 'vitest';

import { createHttpServices } from '../../../apps/mobile/src/adapters/http/createHttpServices';
import { openStores, type Stores } from '../../../apps/mobile/src/stores/openStores';
import { FetchFileTransfer } from '../../../apps/mobile/test/fakes/FetchFileTransfer';
import { createDeviceServices } from '../../../apps/mobile/test/support/createDeviceServices';
import {
  buildDraft,
  buildVisitFields,
  buildVisitFormValues,
} from '../../../apps/mobile/test/support/factories';
import { FaultyNetwork } from './FaultyNetwork';
import type { SyncServer } from './startSyncServer';

type DeviceServices = Awaited<ReturnType<typeof createDeviceServices>>;

/** The app's real stores and HTTP adapters, on SQLite and a network that a test can break. */
export class SyncPhone {
  readonly network = new FaultyNetwork();
  readonly services;
  stores: Stores;
  /** How far this phone's clock is ahead of the server's. */
  clockSkewMs = 0;

  static async create(server: SyncServer) {
    const phone = new SyncPhone(server, await createDeviceServices());
    await phone.launchApp();
    return phone;
  }

  private constructor(
    private readonly server: SyncServer,
    device: DeviceServices,
  ) {
    const { fetch } = this.network;
    this.services = {
      ...device,
      clock: { getTime: () => server.clock.getTime() + this.clockSkewMs },
      ...createHttpServices({
        apiUrl: server.url,
        fetch,
        tokenStorage: device.tokenStorage,
        fileTransfer: new FetchFileTransfer(device.photoFiles, fetch),
        retryDelaysMs: [],
      }),
    };
  }

  get userId() {
    return this.stores.device.userId;
  }

  /** The newest search; most tests have only one. */
  get search() {
    return this.stores.notebook.searches[0];
  }

  /** The first visit of `search`; most tests have only one. */
  get visit() {
    return this.search.visits.all[0];
  }

  /** Opens the stores from SQLite. The previous ones write nothing more, as after a kill. */
  async launchApp() {
    this.stores?.sync.abortSession();
    this.stores = await openStores(this.services);
  }

  /** Frees the database: sql.js can hold only about 1,300 open at once. */
  closeApp() {
    this.stores.sync.abortSession();
    this.services.sqliteExecutor.closeDatabase();
  }

  startScheduling() {
    onTestFinished(this.stores.sync.startScheduling());
  }

  /** Signs in with the code of the server's email. The first sync has not ended yet. */
  async signIn(email: string) {
    const { account } = this.stores;
    expect(await account.requestCode(email)).toMatchObject({ ok: true });
    const code = this.server.getLastSignInCode(email);
    expect(await account.verifyCode(email, code)).toMatchObject({ ok: true });
  }

  /** Syncs, then waits for the photo transfers. */
  async syncNow() {
    const outcome = await this.stores.sync.syncNow();
    await this.stores.sync.photos.transferPhotos();
    return outcome;
  }

  /** Edits `visit` one second after the previous edit of any phone. */
  editVisit(update) {
    this.server.clock.advanceMs(1000);
    this.search.visits.updateVisit(this.visit.id, update);
  }

  /** Types `notes` in the editor of `visit`, without saving. */
  draftNotes(notes: string, visit = this.visit) {
    const { addressLabel, pros, cons } = visit;
    const baseValues = buildVisitFormValues({ addressLabel, pros, cons, notes: visit.notes });
    const values = { ...baseValues, notes };
    this.search.drafts.saveDraft(
      buildDraft({ visitId: visit.id, isNewVisit: false, baseValues, values }),
    );
  }

  submitDraft(draft = this.search.drafts.all[0]) {
    this.server.clock.advanceMs(1000);
    this.search.drafts.submitDraft(draft, buildVisitFields({ notes: draft.values.notes }));
  }

  addPhoto(visitId = this.visit.id) {
    const target = { searchId: this.search.id, visitId, isDraft: false };
    return this.stores.photoImporter.addPhotos(target, 'camera');
  }
}
