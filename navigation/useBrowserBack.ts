/** A phone's back button and gesture reach the navigators by themselves. */
export function useBrowserBack(): void {}
