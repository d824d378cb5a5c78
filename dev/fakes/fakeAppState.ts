import type { AppStateStatic, AppStateStatus } from 'react-native';

type FakeAppState = Pick<AppStateStatic, 'addEventListener'> & {
  setStatus: (status: AppStateStatus) => void;
};

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(status: AppStateStatus) => void>();
  return {
    addEventListener(_type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setStatus: status => listeners.forEach(listener => listener(status)),
  };
}
