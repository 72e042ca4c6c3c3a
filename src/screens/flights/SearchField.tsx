import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BaseInput } from '../../components/fields/BaseInput';
import { useInputBoxStyle } from '../../components/fields/useInputBoxStyle';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { SPACING } from '../../lib/theme/metrics';
import { FONT_FAMILY, TEXT_PRESETS } from '../../lib/theme/typography';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused });
  const { isLargeText } = useLayoutClass();
  return (
    <View style={[boxStyle, styles.box]}>
      <Icon name="magnify" color="textSecondary" />
      <BaseInput
        aria-label="Search flights"
        placeholder={isLargeText ? 'Search' : 'Name, registration or date'}
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: SPACING.md },
  input: {
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_PRESETS.body.fontSize,
    paddingHorizontal: SPACING.sm,
  },
});
