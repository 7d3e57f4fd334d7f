import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '../locales/i18n';
import { Page } from './Page';

function roomUnderFooter(navigation) {
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <NavigationContext value={navigation}>
        <Page title="Tile Sales" footer={<Text>Try again</Text>} />
      </NavigationContext>
    </SafeAreaInsetsContext>
  );
  let room = 0;
  for (let view = screen.getByText('Try again'); view; view = view.parent) {
    if (typeof view.type === 'string') room += StyleSheet.flatten(view.props.style)?.paddingBottom ?? 0;
  }
  return room;
}

test('a footer stays clear of the home bar where there is no tab bar to do it', () => {
  expect(roomUnderFooter(undefined)).toBe(34);
  expect(roomUnderFooter({ getState: () => ({ index: 0 }) })).toBe(0);
});
