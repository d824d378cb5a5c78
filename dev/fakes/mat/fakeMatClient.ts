import type { ConnectedMat, MatClient, ScanListener } from '@/platform/mat/MatClient';
import type { MatEmitters } from '@/platform/mat/matEmitters';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { FAKE_FIRMWARE, listReachableMats, type FakeMatStore } from './fakeMatState';

const ANDROID_SCAN_LIMIT = { startCount: 5, windowMs: 30_000 };

/** Uses no timer for 0 ms, so that a test with fake timers need not advance them. */
function waitForDelay(delayMs: number): Promise<void> {
  return delayMs === 0 ? Promise.resolve() : new Promise(resolve => setTimeout(resolve, delayMs));
}

export function createFakeMatClient(store: FakeMatStore, emitters: MatEmitters): MatClient {
  let scanStartTimesMs: number[] = [];
  let attemptNumber = 0;

  function scan({ onDiscover, onFailure }: ScanListener): Unsubscribe {
    const windowStartMs = Date.now() - ANDROID_SCAN_LIMIT.windowMs;
    scanStartTimesMs = [...scanStartTimesMs.filter(startMs => startMs > windowStartMs), Date.now()];
    // Like Android, a throttled scan reports neither mats nor an error.
    let isReporting = scanStartTimesMs.length <= ANDROID_SCAN_LIMIT.startCount;

    function reportResults(): void {
      if (!isReporting) return;
      const state = store.getState();
      if (state.scanFailure) return onFailure(state.scanFailure);
      // A connected mat stops advertising.
      listReachableMats(state)
        .filter(mat => mat.id !== state.connectedMatId)
        .forEach(mat => onDiscover(mat));
    }

    const scheduleReport = (): void => void Promise.resolve().then(reportResults);
    const unsubscribe = store.subscribe(scheduleReport);
    scheduleReport();
    return () => {
      isReporting = false;
      unsubscribe();
    };
  }

  function disconnect(): void {
    attemptNumber += 1;
    store.setState({ connectedMatId: null });
  }

  async function connect(matId: string): Promise<ConnectedMat> {
    disconnect();
    const ownAttemptNumber = attemptNumber;
    await waitForDelay(store.getState().connectDelayMs);

    const state = store.getState();
    const mat = listReachableMats(state).find(({ id }) => id === matId);
    if (ownAttemptNumber !== attemptNumber) throw new Error(`Connection to ${matId} was cancelled`);
    if (!mat || state.isConnectionFailing) throw new Error(`Connection to ${matId} failed`);
    store.setState({ connectedMatId: matId });
    if (state.batteryPercent !== null) emitters.batteryLevel.emit(state.batteryPercent);
    return { id: matId, name: mat.name, firmware: FAKE_FIRMWARE };
  }

  return {
    getBluetoothState: () => Promise.resolve(store.getState().bluetoothState),
    async requestPermission() {
      await waitForDelay(store.getState().permissionDelayMs);
      return store.getState().bluetoothState;
    },
    scan,
    connect,
    disconnect,
    // The fake reports every lost link at once, so there is never a stale one to detect.
    verifyLink: () => Promise.resolve(),
    onBluetoothStateChange: emitters.bluetoothState.subscribe,
    onEvent: emitters.event.subscribe,
    onMalformedNotification: emitters.malformedNotification.subscribe,
    onDisconnect: emitters.disconnect.subscribe,
    onBatteryLevel: emitters.batteryLevel.subscribe,
  };
}
