import { BackHandler } from 'react-native';

/** Android's back button closes the top layer. Returns a function that stops listening. */
export function captureBack(close: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => subscription.remove();
}
