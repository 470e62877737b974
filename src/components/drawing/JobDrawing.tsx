import { StyleSheet, View } from 'react-native';
import type { JobView } from '@/hooks';
import { NestThumbnail } from './NestThumbnail';

export const JobDrawing = ({ view }: { view: JobView }) => (
  <View style={styles.frame}>
    <NestThumbnail job={view.job} />
  </View>
);

const styles = StyleSheet.create({ frame: { height: 212 } });
