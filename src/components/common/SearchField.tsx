import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, size, space } from '@/constants';
import { fieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';

interface Props extends Pick<TextInputProps, 'onSubmitEditing' | 'autoFocus'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...input }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, focused && fieldStyles.focused]}>
      <Search size={size.icon} color={colors.quiet} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={fieldStyles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          color={colors.quiet}
          onPress={() => input.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md, backgroundColor: colors.card, borderColor: colors.line },
});
