import {Subcategory} from '@/api/generated/model';

import {en} from './en';
import {createI18n, selectLanguage} from './i18n';
import {it as italian} from './it';

/** Returns "path: variables" for every text, except the plural form for millions, which English lacks. */
function listSignatures(node, path = '') {
  if (typeof node === 'string') {
    const variables = new Set(node.match(/(?<={{)\w+/g));
    variables.delete('count');
    return [`${path}: ${[...variables].sort()}`];
  }
  return Object.entries(node)
    .filter(([key]) => !key.endsWith('_many'))
    .flatMap(([key, child]) => listSignatures(child, `${path}.${key}`))
    .sort();
}

describe('selectLanguage', () => {
  it.each([
    [['it', 'en'], 'it'],
    [['de', 'it'], 'it'],
    [['de'], 'en'],
  ])('for %j returns %s', (languageCodes, expectedLanguage) => {
    expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
  });
});

describe('translations', () => {
  it('have the same keys and variables in English and Italian', () => {
    expect(listSignatures(italian)).toEqual(listSignatures(en));
  });

  it('name every subcategory of the API', () => {
    expect(Object.keys(en.place.subcategory).sort()).toEqual(
      Object.values(Subcategory).sort(),
    );
  });

  it('keep markup and placeholders in user text as text', () => {
    const address = 'H&M <b> {{address}} $t(common:back)';

    const text = createI18n(['en']).t('place:nearAddress', {address});

    expect(text).toBe(`Near ${address}`);
  });
});
