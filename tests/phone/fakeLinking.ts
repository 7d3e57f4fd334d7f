// React Native's Linking, after IntentModule.kt and RCTLinkingManager.mm. expo-linking runs on top of it.
import { Linking } from 'react-native';
import { answerLate } from './answerLate';
import { nativePause, phone } from './fakePhone';

const hasAppFor = (link: string): boolean => phone.installedSchemes.has(link.split(':')[0]);

function openURL(link: string): boolean {
  if (!hasAppFor(link)) throw new Error(`Could not open URL '${link}': No Activity found to handle Intent`);
  phone.openedLinks.push(link);
  return true;
}

beforeEach(() => {
  const calls = { getInitialURL: () => phone.launchLink, canOpenURL: hasAppFor, openURL, openSettings: () => undefined };
  for (const [name, call] of Object.entries(calls)) Linking[name].mockReset().mockImplementation(answerLate(call, nativePause));
  Linking.addEventListener.mockImplementation((_type, listener) => {
    phone.linkListeners.add(listener);
    return { remove: () => phone.linkListeners.delete(listener) };
  });
});
