import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  /** Opposite the title: a tag, a button or quiet text. */
  aside?: ReactNode;
  onPress?(): void;
  children?: ReactNode;
}

export function Card({ title, aside, onPress, children }: Props) {
  const content = (
    <>
      {title !== undefined && (
        <Inline spread wrap>
          <Text variant="heading" role={onPress ? undefined : 'heading'}>
            {title}
          </Text>
          {typeof aside === 'string' ? <Text quiet>{aside}</Text> : aside}
        </Inline>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
  },
});
