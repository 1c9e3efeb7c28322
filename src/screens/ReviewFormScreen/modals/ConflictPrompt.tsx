import {useState} from 'react';

import {ConflictSheet} from '@/features/reviewQueue/ConflictSheet';
import type {QueuedReview} from '@/features/reviewQueue/schemas';

interface ConflictPromptProps {
  entry: QueuedReview;
  onDiscard: () => void;
}

/** Opens when mounted. After Close, submitting the form brings the conflict, and this sheet, back. */
export function ConflictPrompt({entry, onDiscard}: ConflictPromptProps) {
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);
  return (
    isOpen && (
      <ConflictSheet
        entry={entry}
        onReplace={closeSheet}
        onDiscard={onDiscard}
        onClose={closeSheet}
      />
    )
  );
}
