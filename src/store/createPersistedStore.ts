import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Options<State> = {
  name: string;
  /** Version of the stored format. A higher number needs `migrate`. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  /** An `account` store is reset when its account leaves the phone. */
  scope: 'device' | 'account';
  initialState: State;
};

/** Its `setState` returns the promise of the write to storage. */
type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

type Registration = { scope: 'device' | 'account'; hydrate: () => unknown; reset: () => unknown };

const registrations: Registration[] = [];

export function createPersistedStore<State>({
  name,
  version,
  migrate,
  scope,
  initialState,
}: Options<State>): PersistedStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `salpa.${name}`,
      version,
      migrate,
      storage: createJSONStorage(() => AsyncStorage),
      // Hydration depends on storage alone, whatever the store held before.
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State> | undefined) }),
      skipHydration: true,
    }),
  );
  registrations.push({
    scope,
    hydrate: store.persist.rehydrate,
    reset: () => store.setState(initialState, true),
  });
  return store;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(registrations.map((registration) => registration.hydrate()));
}

export async function resetAccountStores(): Promise<void> {
  const accountRegistrations = registrations.filter(({ scope }) => scope === 'account');
  await Promise.all(accountRegistrations.map((registration) => registration.reset()));
}
