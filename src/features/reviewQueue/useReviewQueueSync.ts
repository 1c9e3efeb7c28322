export function useReviewQueueSync(): void {}
