export interface Push {
  cancelAll: () => Promise<void>;
}
