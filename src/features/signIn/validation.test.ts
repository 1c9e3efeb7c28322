import * as v from 'valibot';

import {
  displayNameFormSchema,
  emailFormSchema,
  normalizeCode,
} from './validation';

describe('emailFormSchema', () => {
  it('trims and lowers the address', () => {
    const email = ' Giulia.Rossi+varco@Example.COM ';

    expect(v.parse(emailFormSchema, {email}).email).toBe(
      'giulia.rossi+varco@example.com',
    );
  });

  it.each([
    '',
    'giulia',
    'giulia@example',
    'giulia@example.',
    'a b@example.com',
  ])('refuses %j', email => {
    expect(v.is(emailFormSchema, {email})).toBe(false);
  });
});

describe('displayNameFormSchema', () => {
  it.each([
    [' G ', false],
    ['Gi', true],
    ['🙂', false],
    ['🙂'.repeat(30), true],
    ['a'.repeat(31), false],
  ])('for %j returns %s', (displayName, isExpectedValid) => {
    expect(v.is(displayNameFormSchema, {displayName})).toBe(isExpectedValid);
  });
});

describe('normalizeCode', () => {
  it.each([
    ['a typed digit', '048', '04', '048'],
    ['a pasted code with spaces', ' 048 213\n', '', '048213'],
    ['a pasted sentence', 'Code: 048213, valid for 10 minutes', '', '048213'],
    ['a seventh digit', '0482139', '048213', '048213'],
    ['a code pasted after other digits', '11048213', '11', '048213'],
  ])('handles %s', (_, text, previousCode, expectedCode) => {
    expect(normalizeCode(text, previousCode)).toBe(expectedCode);
  });
});
