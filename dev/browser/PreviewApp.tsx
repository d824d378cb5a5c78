import './preview.css';
import './polyfills';

import type { FakeServices } from '@dev/fakes/fakeServices';
import type { Simulator } from '@dev/simulator/simulator';
import { SimulatorTab } from '@dev/simulator/SimulatorTab';
import { useMemo, type ReactElement } from 'react';

import { App } from '@/App';

import { BrowserDatePicker } from './standIns/BrowserDatePicker';

type PreviewAppProps = { services: FakeServices; simulator?: Simulator };

export function PreviewApp({ services, simulator }: PreviewAppProps): ReactElement {
  const appServices = useMemo(() => ({ ...services, DatePicker: BrowserDatePicker }), [services]);
  return (
    <>
      <App services={appServices} />
      {simulator && <SimulatorTab simulator={simulator} />}
    </>
  );
}
