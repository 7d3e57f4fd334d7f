import { BackHandler } from 'react-native';

/** Android's back button. Returns a function that stops listening. */
export function onCloseGesture(close: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => subscription.remove();
}
