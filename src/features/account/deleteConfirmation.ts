export const DELETE_CONFIRMATION_WORD = 'DELETE';

/** Accepts any letter case, and the full stop that dictation adds. */
export function isDeleteConfirmation(text: string): boolean {
  return (
    text.trim().replace(/\.$/, '').toUpperCase() === DELETE_CONFIRMATION_WORD
  );
}
