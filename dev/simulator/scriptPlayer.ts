import type { FakeMat } from '@dev/fakes/mat/fakeMat';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { STEP_OFF, type ScriptStep } from './scripts';

const MAX_QUICK_DELAY_MS = 180;

type PlayerState = {
  /** `quick` shortens the waits between events, but not their timestamps. */
  speed: 'quick' | 'realTime';
  isPlaying: boolean;
  isOnMat: boolean;
};

export type ScriptPlayer = {
  store: StoreApi<PlayerState>;
  /** Replaces the script that is playing. The first step is emitted at once. */
  play: (script: readonly ScriptStep[]) => void;
  stop: () => void;
  restartClock: () => void;
};

export function createScriptPlayer(mat: Pick<FakeMat, 'emitEvents'>): ScriptPlayer {
  const store = createStore<PlayerState>(() => ({
    speed: 'quick',
    isPlaying: false,
    isOnMat: false,
  }));
  let matTimeMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function emitStep({ type, delayMs }: ScriptStep): void {
    matTimeMs += delayMs;
    store.setState({ isOnMat: type === 'land' });
    mat.emitEvents([{ type, t: matTimeMs }]);
  }

  function playSteps([step, ...remainingSteps]: readonly ScriptStep[]): void {
    if (step) emitStep(step);
    const [nextStep] = remainingSteps;
    if (!nextStep) return stop();
    const maxDelayMs = store.getState().speed === 'quick' ? MAX_QUICK_DELAY_MS : Infinity;
    timer = setTimeout(() => playSteps(remainingSteps), Math.min(nextStep.delayMs, maxDelayMs));
  }

  function stop(): void {
    clearTimeout(timer);
    store.setState({ isPlaying: false });
  }

  return {
    store,
    stop,
    play(script) {
      clearTimeout(timer);
      store.setState({ isPlaying: true });
      const needsStepOff = store.getState().isOnMat && script[0]?.type === 'land';
      if (needsStepOff) emitStep(STEP_OFF);
      playSteps(script);
    },
    restartClock() {
      matTimeMs = 0;
    },
  };
}
