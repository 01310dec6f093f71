/** The `subscribe` argument of `useSyncExternalStore` for a value that causes no render. */
export function subscribeToNothing(): () => void {
  return () => undefined;
}
