export function useCommonFoodsRefresh(): void {}
