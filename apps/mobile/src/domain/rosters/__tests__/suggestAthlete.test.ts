import { suggestAthlete } from '../suggestAthlete';
import { buildIdentity } from './identities';

describe('suggestAthlete', () => {
  it.each(['14 Maya Okafor (captain)', '14 Maya Okafor - Setter', '14 Maya Okafor 🏐'])(
    'reads the start of %j',
    text => {
      expect(suggestAthlete(text)).toEqual(buildIdentity('Maya', 'Okafor', '14'));
    },
  );

  it('suggests nothing for a line that does not start with a name', () => {
    expect(suggestAthlete('maya@example.com')).toBeUndefined();
  });
});
