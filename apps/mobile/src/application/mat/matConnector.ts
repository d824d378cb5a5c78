import type { AppServices } from '@/platform/AppServices';
import type { ConnectedMat, MatIdentity } from '@/platform/mat/MatClient';
import type { MatStatus, MatStore } from '@/stores/matStore';

const RETRY_INTERVAL_MS = 2000;
const RETRY_TIMEOUT_MS = 30_000;

/** Owns `status`. Each call supersedes the attempts of the one before. */
type MatConnector = {
  connectOnce: (mat: MatIdentity) => Promise<void>;
  /** Retries until the timeout, and then ends as `disconnected`: an absent mat is no error. */
  connectWithRetries: (mat: MatIdentity) => void;
  /** Retries until the timeout, and then ends as `reconnectFailed`. */
  reconnectWithRetries: (mat: MatIdentity, options: { isImmediate: boolean }) => void;
  disconnect: () => void;
};

type MatConnectorOptions = Pick<AppServices, 'matClient' | 'clock'> & {
  store: MatStore;
  onConnect: (mat: ConnectedMat) => void;
};

export function createMatConnector({
  matClient,
  clock,
  store,
  onConnect,
}: MatConnectorOptions): MatConnector {
  let retryTimer: ReturnType<typeof setInterval> | undefined;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let currentAttempt: Promise<ConnectedMat | null> | undefined;

  function cancelAttempts(): void {
    clearInterval(retryTimer);
    clearTimeout(timeoutTimer);
    currentAttempt = undefined;
  }

  function setStatus(status: Exclude<MatStatus, 'connected'>, mat: MatIdentity | null): void {
    cancelAttempts();
    store.setState({
      status,
      mat: mat && { id: mat.id, name: mat.name },
      batteryPercent: null,
      reconnectDeadlineMs: status === 'reconnecting' ? clock.now() + RETRY_TIMEOUT_MS : null,
    });
  }

  async function attemptConnection(mat: MatIdentity, onFailure?: () => void): Promise<void> {
    const attempt = matClient.connect(mat.id).catch(() => null);
    currentAttempt = attempt;
    const connectedMat = await attempt;
    if (currentAttempt !== attempt) return;
    currentAttempt = undefined;
    if (!connectedMat) return onFailure?.();

    cancelAttempts();
    // The advertised name comes first: it is the one that the coach chose from the list.
    const name = mat.name ?? connectedMat.name;
    onConnect({ ...connectedMat, name });
    store.setState({ status: 'connected', mat: { id: mat.id, name }, reconnectDeadlineMs: null });
  }

  function attemptIfIdle(mat: MatIdentity): void {
    // Connecting can take longer than the retry interval, and a new attempt would cancel it.
    if (!currentAttempt && store.getState().bluetoothState === 'ready') void attemptConnection(mat);
  }

  function scheduleRetries(mat: MatIdentity, onTimeout: () => void): void {
    timeoutTimer = setTimeout(() => {
      matClient.disconnect();
      onTimeout();
    }, RETRY_TIMEOUT_MS);
    retryTimer = setInterval(() => attemptIfIdle(mat), RETRY_INTERVAL_MS);
  }

  return {
    connectOnce(mat) {
      setStatus('connecting', mat);
      return attemptConnection(mat, () => setStatus('connectFailed', mat));
    },
    connectWithRetries(mat) {
      setStatus('connecting', mat);
      scheduleRetries(mat, () => setStatus('disconnected', null));
      attemptIfIdle(mat);
    },
    reconnectWithRetries(mat, { isImmediate }) {
      setStatus('reconnecting', mat);
      scheduleRetries(mat, () => setStatus('reconnectFailed', mat));
      if (isImmediate) attemptIfIdle(mat);
    },
    disconnect() {
      matClient.disconnect();
      setStatus('disconnected', null);
    },
  };
}
