/** Counts as the server does: code points after trimming. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}
