import { Image } from 'react-native';
import { centreOf, widthOf } from '@core/drawing/boxes';
import type { Box } from '@core/drawing/types';
import type { Picture } from '@/hooks/useArtwork';
import { flip } from '../geometry/lens';
import { SheetTransform } from './Sheet';

/** Android crashes on a bitmap over 100 MB, which is 25 million pixels. */
const MAX_DECODED_PIXELS = 20_000_000;

interface Props {
  picture: Picture;
  bounds: Box;
  turned: boolean;
  onDamaged(): void;
}

/** Lays the picture out at one point per pixel, so that it is decoded at full resolution. */
export function PictureSheet({ picture, bounds, turned, onDamaged }: Props) {
  const { width, height } = picture;
  const camera = { ...flip(centreOf(bounds), turned), mmPerPoint: widthOf(bounds) / width };
  return (
    <SheetTransform camera={camera}>
      <Image
        source={picture}
        resizeMethod={width * height > MAX_DECODED_PIXELS ? 'resize' : 'none'}
        fadeDuration={0}
        onError={onDamaged}
        style={{ width, height, transform: [{ rotate: turned ? '-90deg' : '0deg' }] }}
      />
    </SheetTransform>
  );
}
