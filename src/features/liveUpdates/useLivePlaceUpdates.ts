export function useLivePlaceUpdates(): void {}
