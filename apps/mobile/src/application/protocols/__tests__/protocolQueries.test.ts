import { buildCustomProtocol } from '@dev/builders/recordBuilders';

import { createTestPhone } from '@/data/local/__tests__/testPhone';
import { HURDLE_HOP } from '@/domain/protocols/defaultProtocols';

import { getProtocol, listProtocols } from '../protocolQueries';

it('lists custom protocols after the defaults, with numbers in numeric order', () => {
  const { database } = createTestPhone();
  database.protocols.createMany(['Hops ×10', 'Hops ×6'].map(name => buildCustomProtocol({ name })));

  const names = listProtocols(database).map(protocol => protocol.name);

  expect(names.slice(6)).toEqual(['Single max jump', 'Hops ×6', 'Hops ×10']);
});

it('gets a default protocol, which is not stored', () => {
  expect(getProtocol(createTestPhone().database, HURDLE_HOP.id)).toBe(HURDLE_HOP);
});

it('does not get a deleted protocol', () => {
  const { database } = createTestPhone();
  const { id } = database.protocols.create(buildCustomProtocol());
  database.protocols.delete(id);

  expect(getProtocol(database, id)).toBeUndefined();
});
