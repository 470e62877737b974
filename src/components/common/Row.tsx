import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '@/constants';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({ title, detail, leading, trailing, onPress }: Props) {
  const content = (
    <>
      {leading}
      <Stack fill>
        <Text variant="strong">{title}</Text>
        {detail ? <Text quiet>{detail}</Text> : null}
      </Stack>
      {typeof trailing === 'string' ? <Text variant="heading">{trailing}</Text> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {trailing === undefined && <ChevronRight size={size.icon} color={colors.quiet} />}
    </Touchable>
  );
}

/** Rows with a thin line between them. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <View style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.ruled}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -space.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
