export function useDoseReminders(): void {}
