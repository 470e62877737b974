import { StyleSheet, View } from 'react-native';
import type { Part } from '@core/jobs/records';
import { colors } from '@/constants';

export const PartDrawingFrame = ({ part }: { part: Part }) =>
  part.drawingKey === null ? null : <View style={styles.frame} />;

const styles = StyleSheet.create({ frame: { height: 212, backgroundColor: colors.canvas } });
