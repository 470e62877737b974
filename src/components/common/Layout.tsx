import { StyleSheet, View, type ViewProps } from 'react-native';
import { size, space } from '@/constants';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

/** Children one under another. */
export function Stack({ gap, fill, style, ...props }: Props) {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

/** Children side by side. `spread` pushes them to the two ends. */
export function Inline({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...props
}: Props & { spread?: boolean; wrap?: boolean }) {
  const layout = [styles.inline, spread && styles.spread, wrap && styles.wrap, style];
  return <Stack gap={gap} style={layout} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

export const layout = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  page: { paddingHorizontal: space.edge, paddingVertical: space.md, gap: space.md },
});
