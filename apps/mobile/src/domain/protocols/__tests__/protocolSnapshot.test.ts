import { buildCustomProtocol } from '@dev/builders/recordBuilders';

import { COUNTERMOVEMENT, REPEATED_JUMPS } from '../defaultProtocols';
import { createProtocolSnapshot } from '../protocolSnapshot';

it('copies every field of a default protocol', () => {
  expect(createProtocolSnapshot(REPEATED_JUMPS)).toStrictEqual(REPEATED_JUMPS);
});

it('omits the sync fields of a custom protocol', () => {
  const protocol = buildCustomProtocol({ id: 'custom', name: 'Approach' });

  expect(createProtocolSnapshot(protocol)).toStrictEqual({
    ...COUNTERMOVEMENT,
    id: 'custom',
    name: 'Approach',
    isDefault: false,
  });
});
