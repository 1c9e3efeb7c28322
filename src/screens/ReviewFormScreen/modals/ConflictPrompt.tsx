import {useState} from 'react';

import {ConflictSheet} from '@/features/reviewQueue/ConflictSheet';
import type {QueuedReview} from '@/features/reviewQueue/schemas';

interface ConflictPromptProps {
  entry: QueuedReview;
  onReplace: () => void;
  onDiscard: () => void;
}

/** Opens when mounted. After Close, submitting the form brings the conflict, and this sheet, back. */
export function ConflictPrompt({
  entry,
  onReplace,
  onDiscard,
}: ConflictPromptProps) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <ConflictSheet
        entry={entry}
        onReplace={onReplace}
        onDiscard={onDiscard}
        onClose={() => setIsOpen(false)}
      />
    )
  );
}
