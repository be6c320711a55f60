import { computed, observable, type ObservableMap } from 'mobx';

/** Records are immutable and replaced whole, so their fields need no observables of their own. */
export function createShallowMap<Value>(): ObservableMap<string, Value> {
  return observable.map<string, Value>(undefined, { deep: false });
}

/** A computed value that stays cached while no screen observes it; it is still evaluated lazily. */
export const cachedComputed = computed({ keepAlive: true });
