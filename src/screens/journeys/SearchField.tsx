import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../design/Icon';
import { IconButton } from '../design/IconButton';
import { usePalette } from '../design/theme';
import { FONTS, RADIUS, SPACE, TARGET, TYPE } from '../design/tokens';

const LABEL = 'Search by name or place';
const LONGEST_SEARCH = 500;

interface Props {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ text, onChange }: Props): ReactNode {
  const { raised, ink, muted, accent, night } = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[styles.field, { backgroundColor: raised, borderColor: focused ? accent : raised }]}
    >
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={LABEL}
        placeholderTextColor={muted}
        cursorColor={accent}
        keyboardAppearance={night ? 'dark' : 'light'}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LONGEST_SEARCH}
        value={text}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: ink }]}
      />
      {text !== '' && (
        <IconButton label="Clear search" icon="close" tone="muted" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.s,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  // With a line height, iOS sets a field's text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: SPACE.s,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
  },
});
