export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared. */
  shareText: (content: {title: string; message: string}) => Promise<void>;
}
