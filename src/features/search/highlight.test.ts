import {splitByMatches} from './highlight';

it.each([
  ['Via Roma 10/A', 'via roma 10', ['Via', 'Roma', '10']],
  ['Caffè del Portico', 'CAFFE port', ['Caffè', 'Portico']],
  ['Sant’Anna', "sant'anna", ['Sant', 'Anna']],
  ['Bar (Centrale)', '.* (', []],
  ['Bar Centrale', '', []],
])('marks in %s the words of "%s"', (text, query, expectedWords) => {
  const matches = splitByMatches(text, query).filter(
    segment => segment.isMatch,
  );

  expect(matches.map(segment => segment.text)).toEqual(expectedWords);
});

it('keeps every character of the text', () => {
  const text = ' Café · Via dell’Orso 3/B, Milano';

  const segments = splitByMatches(text, 'orso');

  expect(segments.map(segment => segment.text).join('')).toBe(text);
});
