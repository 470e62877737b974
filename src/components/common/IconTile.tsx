import type { ComponentProps } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import { space } from '@/constants';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends ComponentProps<typeof IconBadge> {
  label: string;
  onPress(): void;
  /** Its share of the row, such as `25%`. */
  width: DimensionValue;
}

export function IconTile({ label, onPress, width, ...badge }: Props) {
  return (
    <Touchable onPress={onPress} style={[styles.tile, { width }]}>
      <IconBadge {...badge} />
      <Text variant="small" quiet centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', alignSelf: 'flex-start', gap: space.xs, paddingVertical: space.xs },
});
