export function useLocationTracking(): void {}
