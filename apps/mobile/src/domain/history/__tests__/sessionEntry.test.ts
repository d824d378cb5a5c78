import { buildSession } from '@dev/builders/recordBuilders';

import { HURDLE_HOP, SQUAT_JUMP } from '@/domain/protocols/defaultProtocols';

import { listProtocolUsages } from '../sessionEntry';

it('lists the protocol with the most sessions first', () => {
  const entries = [SQUAT_JUMP, HURDLE_HOP, HURDLE_HOP].map(protocol => ({
    session: buildSession(),
    rosterName: 'Varsity',
    protocols: [protocol],
  }));

  expect(listProtocolUsages(entries)).toEqual([
    { protocol: HURDLE_HOP, sessionCount: 2 },
    { protocol: SQUAT_JUMP, sessionCount: 1 },
  ]);
});
