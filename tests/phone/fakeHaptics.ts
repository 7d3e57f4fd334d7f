// The native half of expo-haptics. The library's own JavaScript runs on top of it.

/** What the phone's motor was asked to do, in order. Each test starts with none. */
export const haptics: string[] = (globalThis.fakeHaptics ??= []);
beforeEach(() => void haptics.splice(0));

const play = async (effect = 'selection') => void haptics.push(effect);
const mockMotor = { notificationAsync: play, impactAsync: play, selectionAsync: play, performHapticsAsync: play };

jest.mock('expo-haptics/src/ExpoHaptics', () => ({ __esModule: true, default: mockMotor }));
