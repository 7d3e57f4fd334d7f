import debounce from 'lodash.debounce';
import { startTransition, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { themedStyles, usePalette } from '../contexts/appearance';
import { SPACE, TOUCH_SIZE, TYPE } from '../utils/designTokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { cardStyle } from './styles/cardStyle';

// Longer than the gap between two keys of a word.
const PAUSE_MS = 250;

interface SearchFieldProps {
  label: string;
  /** Called at the first key, and then once typing pauses. Pass a stable function, such as a state setter. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

/** Holds its own text, so that a keystroke redraws only this field. */
export function SearchField({ label, onSearch, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const search = useMemo(
    () => debounce((typed: string) => startTransition(() => onSearch(typed)), PAUSE_MS, { leading: true }),
    [onSearch]
  );
  useEffect(() => () => search.cancel(), [search]);
  const change = (typed: string): void => {
    setText(typed);
    search(typed);
    if (!typed) search.flush();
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
        onBlur={search.flush}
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
