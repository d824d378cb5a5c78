import fc from 'fast-check';

import { createLineSchema, createMultilineSchema, createNameSchema } from '../textSchemas';

const nameSchema = createNameSchema({ required: 'required', tooLong: 'tooLong' });

function getNameError(text: string) {
  return nameSchema.safeParse(text).error?.issues[0]?.message;
}

describe('createNameSchema', () => {
  it.each([
    ['trims and collapses spaces', '  Sprint \u00a0 Group\n', 'Sprint Group'],
    ['removes invisible characters', '\ufeffSprint\u200b\u200e', 'Sprint'],
    ['replaces NUL with a space', 'Sprint\u0000Group', 'Sprint Group'],
    ['composes accents', 'Zoe\u0308', 'Zo\u00eb'],
    ['keeps the non-joiner of a Persian name', 'علی\u200cرضا', 'علی\u200cرضا'],
  ])('%s', (_, text, expected) => {
    expect(nameSchema.parse(text)).toBe(expected);
  });

  it.each(['', '  ', '\u200b', '\u0085'])('rejects the blank name %j', text => {
    expect(getNameError(text)).toBe('required');
  });

  it('counts a character outside the basic plane once', () => {
    expect(getNameError('𠮷'.repeat(60))).toBeUndefined();
  });

  it('rejects 61 characters', () => {
    expect(getNameError('a'.repeat(61))).toBe('tooLong');
  });
});

describe('createLineSchema', () => {
  it('leaves its own output unchanged', () => {
    const schema = createLineSchema(1000, 'tooLong');
    const property = fc.property(fc.string({ unit: 'binary' }), text => {
      const line = schema.parse(text);

      expect(schema.parse(line)).toBe(line);
    });

    fc.assert(property, { seed: 4101 });
  });
});

describe('createMultilineSchema', () => {
  it('keeps the line breaks inside the text', () => {
    expect(createMultilineSchema(100, 'tooLong').parse('Setter \r\n\r\nLeft knee\n')).toBe(
      'Setter\n\nLeft knee',
    );
  });
});
