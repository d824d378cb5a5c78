import { parseDecimal } from '../parseDecimal';

describe('parseDecimal', () => {
  it.each(['72.5', '72,5', ' 072.50 ', '\u202a72.5\u202c', '７２．５', '٧٢٫٥', '۷۲٫۵'])(
    'reads %j as 72.5',
    text => {
      expect(parseDecimal(text)).toBe(72.5);
    },
  );

  it.each(['', '.', '7 2', '7,2.5', '1e2', '0x48', '160 lb'])('returns null for %j', text => {
    expect(parseDecimal(text)).toBeNull();
  });
});
