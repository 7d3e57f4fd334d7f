import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { themedStyles, usePalette } from '../contexts/appearance';
import { SPACE, TOUCH_SIZE, TYPE } from '../utils/designTokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { cardStyle } from './styles/cardStyle';

// Long enough for the typed letter to be painted first.
const PAUSE_MS = 20;

interface SearchFieldProps {
  label: string;
  /** Called after a pause in typing. Pass a stable function, such as a state setter. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

/** Holds its own text, so that a keystroke redraws only this field. */
export function SearchField({ label, onSearch, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
  useEffect(() => () => search.cancel(), [search]);
  const change = (typed: string): void => {
    setText(typed);
    search(typed);
  };
  return (
    <Row style={styles.field}>
      <Icon name="search" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={text}
        onChangeText={change}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {!!text && <IconButton icon="close" color="muted" label={t('clearSearch')} onPress={() => change('')} />}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  field: { paddingLeft: SPACE.ms, ...cardStyle(palette) },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
