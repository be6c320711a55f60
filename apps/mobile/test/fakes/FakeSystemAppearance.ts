import type { SystemAppearance } from '../../src/services/SystemAppearance';

export class FakeSystemAppearance implements SystemAppearance {
  appearance: string | null = null;

  setAppearance(appearance: string) {
    this.appearance = appearance;
  }
}
