import { StyleSheet, View } from 'react-native';
import { partColor, space } from '@/constants';

/** The colour that a part number has in its job's drawing. */
export const Swatch = ({ order }: { order: number }) => (
  <View style={[styles.swatch, { backgroundColor: partColor(order) }]} />
);

const styles = StyleSheet.create({ swatch: { width: 14, height: 32, borderRadius: space.xs } });
