import { Image, StyleSheet } from 'react-native';
import { centreOf, widthOf } from '@core/drawing/boxes';
import type { Box } from '@core/drawing/types';
import type { Picture } from '@/hooks/useArtwork';
import { flip } from '../geometry/lens';
import { placeOnStage } from './Sheet';

/** Android crashes on a bitmap over 100 MB, which is 25 million pixels. */
const MOST_PIXELS_IN_FULL = 20_000_000;

interface Props {
  picture: Picture;
  bounds: Box;
  turned: boolean;
  onDamaged(): void;
}

/** A picture is laid out once, a point to a pixel, so that zooming in finds all of its detail. */
export function PictureSheet({ picture, bounds, turned, onDamaged }: Props) {
  const { width, height } = picture;
  const camera = { ...flip(centreOf(bounds), turned), mmPerPoint: widthOf(bounds) / width };
  const transform = [...placeOnStage(camera), { rotate: turned ? '-90deg' : '0deg' }];
  return (
    <Image
      source={picture}
      resizeMethod={width * height > MOST_PIXELS_IN_FULL ? 'resize' : 'none'}
      fadeDuration={0}
      onError={onDamaged}
      style={[styles.picture, { width, height, transform }]}
    />
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute' } });
