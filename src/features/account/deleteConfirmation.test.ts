import {isDeleteConfirmation} from './deleteConfirmation';

describe('isDeleteConfirmation', () => {
  it.each(['DELETE', 'delete', ' Delete ', 'Delete.'])('accepts "%s"', text => {
    expect(isDeleteConfirmation(text)).toBe(true);
  });

  it.each(['', 'DELET', 'do not delete'])('rejects "%s"', text => {
    expect(isDeleteConfirmation(text)).toBe(false);
  });
});
