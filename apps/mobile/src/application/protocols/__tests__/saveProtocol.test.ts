import { buildCustomProtocol } from '@dev/builders/recordBuilders';

import { createTestPhone } from '@/data/local/__tests__/testPhone';

import { saveProtocol } from '../saveProtocol';

it('keeps the id of an edited protocol', () => {
  const { database } = createTestPhone();
  const protocol = database.protocols.create(buildCustomProtocol());

  saveProtocol(database, protocol.id, { ...protocol, name: 'Edited' });

  expect(database.protocols.listAll()).toMatchObject([{ id: protocol.id, name: 'Edited' }]);
});

it('saves the edit of a protocol that was deleted meanwhile', () => {
  const { database } = createTestPhone();
  const protocol = database.protocols.create(buildCustomProtocol());
  database.protocols.delete(protocol.id);

  saveProtocol(database, protocol.id, { ...protocol, name: 'Edited' });

  expect(database.protocols.listAll()).toMatchObject([{ name: 'Edited' }]);
});
