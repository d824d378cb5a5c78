import type { AppServices } from '@/platform/AppServices';
import type { DiscoveredMat } from '@/platform/mat/MatClient';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { MatState, MatStore } from '@/stores/matStore';

const SCAN_DURATION_MS = 12_000;

/** Android gives no results to the sixth scan that starts within 30 s. The window has a 1 s margin. */
const MAX_STARTS_PER_WINDOW = 5;
const THROTTLE_WINDOW_MS = 31_000;

type MatScanner = {
  /** Scans for `SCAN_DURATION_MS`. A call during a scan joins that scan. */
  start: () => void;
  stop: () => void;
};

type MatScannerOptions = Pick<AppServices, 'matClient' | 'clock'> & {
  store: MatStore;
  onDiscover: (mat: DiscoveredMat) => void;
};

/** A known mat keeps its index, so that a row never moves while the coach taps it. */
function upsertMat(mats: DiscoveredMat[], mat: DiscoveredMat): DiscoveredMat[] {
  if (!mats.some(({ id }) => id === mat.id)) return [...mats, mat];
  return mats.map(known =>
    known.id === mat.id ? { ...mat, name: mat.name ?? known.name } : known,
  );
}

export function createMatScanner({
  matClient,
  clock,
  store,
  onDiscover,
}: MatScannerOptions): MatScanner {
  let startTimesMs: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopClientScan: Unsubscribe | undefined;

  function computeThrottleDelayMs(): number {
    const oldestStartMs = startTimesMs.at(-MAX_STARTS_PER_WINDOW);
    if (oldestStartMs === undefined) return 0;
    return THROTTLE_WINDOW_MS - Math.max(0, clock.now() - oldestStartMs);
  }

  function beginScan(): void {
    startTimesMs = [...startTimesMs, clock.now()].slice(-MAX_STARTS_PER_WINDOW);
    store.setState({ nearbyMats: [] });
    timer = setTimeout(() => endScan('finished'), SCAN_DURATION_MS);
    stopClientScan = matClient.scan({
      onDiscover(mat) {
        store.setState(state => ({ nearbyMats: upsertMat(state.nearbyMats, mat) }));
        onDiscover(mat);
      },
      onFailure: endScan,
    });
  }

  function endScan(scanStatus: MatState['scanStatus']): void {
    clearTimeout(timer);
    stopClientScan?.();
    stopClientScan = undefined;
    store.setState({ scanStatus });
  }

  return {
    start() {
      if (store.getState().scanStatus === 'scanning') return;
      store.setState({ scanStatus: 'scanning' });
      const delayMs = computeThrottleDelayMs();
      if (delayMs > 0) timer = setTimeout(beginScan, delayMs);
      else beginScan();
    },
    stop: () => endScan('idle'),
  };
}
