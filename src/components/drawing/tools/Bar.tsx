import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants';

export const BAR_HEIGHT = 64;

/** A translucent row of controls along one edge of the screen, over the drawing. */
export function Bar({ edge, style, children }: ViewProps & { edge: 'top' | 'bottom' }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = edge === 'top' ? { paddingTop: top } : { paddingBottom: bottom };
  return (
    <View style={[styles.bar, clear, { paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.row, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.canvasBar },
  row: {
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
});
