import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '@/constants';
import { Text } from '../common';

export function Avatar({ name }: { name: string }) {
  const initials = name.split(/\s+/, 2).map(([first]) => first);
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="heading" color={colors.accent} maxFontSizeMultiplier={1}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
});
