export function useScheduledMessages(): void {}
