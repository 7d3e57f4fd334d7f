// Jest keeps a module for a whole file, where a phone loses it with the process. The app's stores are emptied instead.
const mockStores = new Set();

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const create = initial => {
    if (!initial) return create;
    const store = zustand.create(initial);
    mockStores.add(store);
    return store;
  };
  return { ...zustand, create };
});

export const clearAppMemory = (): void => mockStores.forEach(store => store.setState(store.getInitialState(), true));
