import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants';
import { Text } from '../common';

const LONGEST_SHOWN = 600;

/** A code's content as plain text. An address in it is no link. */
export function AsRead({ text }: { text: string }) {
  // Separators that print as nothing would run two values together.
  const visible = text
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .trim();
  return (
    <View style={styles.box}>
      <Text selectable>
        {visible.length > LONGEST_SHOWN ? `${visible.slice(0, LONGEST_SHOWN)}…` : visible}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
});
