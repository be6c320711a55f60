import { Asset } from 'expo-asset';

import type { IllustrationName } from './fakes/scenarios/sampleTypes';

const MODULES_BY_NAME: Record<IllustrationName, number> = {
  bedroom: require('../assets/illustrations/bedroom.jpg'),
  facade: require('../assets/illustrations/facade.jpg'),
  house: require('../assets/illustrations/house.jpg'),
  kitchen: require('../assets/illustrations/kitchen.jpg'),
  'living-room-clay': require('../assets/illustrations/living-room-clay.jpg'),
  'living-room-green': require('../assets/illustrations/living-room-green.jpg'),
};

/** Returns a URI that `PhotoFiles.importPhoto` can read. */
export async function getIllustrationUri(name: IllustrationName): Promise<string> {
  const asset = await Asset.fromModule(MODULES_BY_NAME[name]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
