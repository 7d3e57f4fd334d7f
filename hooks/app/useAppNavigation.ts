import { CommonActions, StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { ScreenName, ScreenParams, TabRoot } from '../../utils/screenParams/screens';

type Destination<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

interface AppNavigation {
  /** Opens a screen on top of the current tab's stack. */
  open: <Name extends ScreenName>(...destination: Destination<Name>) => void;
  replace: <Name extends ScreenName>(...destination: Destination<Name>) => void;
  /** Goes to a tab's first screen. Screens left open in that tab are closed, each asking first if it holds typed text. */
  openTab: <Name extends TabRoot>(name: Name, params?: ScreenParams[Name]) => void;
  back: () => void;
}

/** Works in a screen, and in a sheet, where it acts on the tab in view. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      open: (...[name, params]) => {
        // The field that has the keyboard is about to be covered.
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push(name, params));
      },
      replace: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      openTab: (name, params) => navigation.dispatch(CommonActions.navigate(`${name}Tab`, { screen: name, params, pop: true })),
      back: () => navigation.goBack(),
    }),
    [navigation]
  );
}

export const useScreenParams = <Name extends ScreenName>(_name: Name): ScreenParams[Name] =>
  useRoute<RouteProp<ScreenParams, Name>>().params as ScreenParams[Name];
