/** A closed page cannot run. */
export const setBackgroundTopUp = (_isWanted: boolean): Promise<void> => Promise.resolve();
