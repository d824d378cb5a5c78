import type { FakeServices } from '@dev/fakes/fakeServices';
import type { storePhoneState } from '@dev/fakes/phoneState';

declare global {
  interface Window {
    /** Shares the stand-ins with the phone frame, end-to-end tests and benchmarks. */
    airmarkPreview: {
      services: FakeServices;
      storePhoneState: typeof storePhoneState;
      launchApp: () => Promise<void>;
    };
  }
}
