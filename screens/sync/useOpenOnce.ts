import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SyncScreenName } from './screenInView';

/** For a bar that can be tapped from any screen: it navigates where a push would stack up copies. */
export function useOpenOnce(name: SyncScreenName): () => void {
  const navigation = useNavigation();
  return useCallback(() => navigation.dispatch(CommonActions.navigate(name)), [navigation, name]);
}
