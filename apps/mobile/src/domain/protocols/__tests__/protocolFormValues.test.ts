import { COUNTERMOVEMENT } from '../defaultProtocols';
import { buildCopyName, changeSetFormat, toProtocolFormValues } from '../protocolFormValues';

describe('changeSetFormat', () => {
  const values = toProtocolFormValues(COUNTERMOVEMENT, 'cm');

  it('takes the rest and metrics of the default for the new jump type', () => {
    expect(changeSetFormat(values, { jumpType: 'hurdle' })).toMatchObject({
      jumpType: 'hurdle',
      restSec: '0',
      metrics: ['rsi', 'ground', 'height', 'air'],
    });
  });

  it('keeps an edited rest', () => {
    expect(changeSetFormat({ ...values, restSec: '45' }, { mode: 'duration' }).restSec).toBe('45');
  });

  it('keeps edited metrics', () => {
    expect(changeSetFormat({ ...values, metrics: ['air'] }, { jumpType: 'depth' }).metrics).toEqual(
      ['air'],
    );
  });
});

describe('buildCopyName', () => {
  it('shortens a name at the limit without splitting a code point', () => {
    expect(buildCopyName('🏐'.repeat(60), ' copy')).toBe(`${'🏐'.repeat(55)} copy`);
  });
});
