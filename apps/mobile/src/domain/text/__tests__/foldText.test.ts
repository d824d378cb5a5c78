import { foldText } from '../foldText';

describe('foldText', () => {
  it.each([
    ['ÁLVAREZ', 'alvarez'],
    ['Nguyễn', 'nguyen'],
    ['Søren Łukasz Weiß', 'soren lukasz weiss'],
    ['İlkay Yılmaz', 'ilkay yilmaz'],
    ['O’Neill', 'oneill'],
    ['＃１４ Ｉｔｏ', '#14 ito'],
    [' Williams-Cole, Jr. ', 'williams cole jr'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it('keeps the vowel signs that distinguish Devanagari names', () => {
    expect(foldText('रमा')).not.toBe(foldText('राम'));
  });
});
