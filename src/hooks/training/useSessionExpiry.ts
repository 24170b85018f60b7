export function useSessionExpiry(): void {}
