import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ScreenName } from '../../utils/screenParams/screens';

/** The strip and the toast stay in view on that screen too, so this navigates where a push would stack up copies. */
export function useOpenUnsentWork(): () => void {
  const navigation = useNavigation();
  return useCallback(() => navigation.dispatch(CommonActions.navigate('NeedsAttention' satisfies ScreenName)), [navigation]);
}
