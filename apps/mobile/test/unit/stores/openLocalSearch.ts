import { openStores } from '../../../src/stores/openStores';
import { createDeviceServices } from '../../support/createDeviceServices';
import { buildSearchFields, buildVisitFields } from '../../support/factories';

/** Opens a phone in local mode that holds one search with two criteria and one unrated visit. */
export async function openLocalSearch() {
  const services = await createDeviceServices();
  const stores = await openStores(services);
  const searchId = stores.notebook.createSearch(buildSearchFields(), ['Brightness', 'Shops']);
  const search = stores.notebook.getSearch(searchId);
  const [brightnessId, shopsId] = search.criteria.all.map(({ id }) => id);
  const visitId = search.visits.createVisit(buildVisitFields());

  /** Returns the search as the next launch reads it from SQLite. */
  const reopenSearch = async () => (await openStores(services)).notebook.getSearch(searchId);

  return { services, ...stores, search, searchId, brightnessId, shopsId, visitId, reopenSearch };
}
