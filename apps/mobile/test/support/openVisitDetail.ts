import { renderApp } from './renderApp';
import { type RatedSearch, seedRatedSearch } from './seedRatedSearch';

export const VISIT_PATH = '/searches/lyon/visits/vitton';

type SeededVisit = NonNullable<RatedSearch['visits']>[string];

/** Returns a phone whose search holds the one visit `vitton`. */
export async function seedVisit(visit: SeededVisit = {}, searchOptions: RatedSearch = {}) {
  const { phone, search } = await seedRatedSearch({ ...searchOptions, visits: { Vitton: visit } });

  async function addPhotos(photoCount: number) {
    const uris = Array.from({ length: photoCount }, () => 'file:///gallery.jpg');
    phone.services.photoPicker.galleryResult = { status: 'picked', uris };
    await phone.stores.photoImporter.addPhotos(
      { searchId: 'lyon', visitId: 'vitton', isDraft: false },
      'gallery',
    );
    return search.photos.listPhotos('vitton');
  }

  return { phone, search, addPhotos, getVisit: () => search.visits.requireVisit('vitton') };
}

export async function openVisitDetail(visit?: SeededVisit, searchOptions?: RatedSearch) {
  const seeded = await seedVisit(visit, searchOptions);
  return { ...seeded, app: await renderApp(seeded.phone, VISIT_PATH) };
}
