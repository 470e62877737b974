import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Point } from '@core/drawing/types';
import { radius, space, typography } from '@/constants';
import { estimateTextWidth } from '../geometry/labels';

interface Props extends Point {
  text: string;
  color: string;
  fontSize?: number;
  upright?: boolean;
  background?: string;
}

/**
 * Text about a point of the canvas. It is not SVG text, which Android draws glyph by glyph and a
 * browser lays out again at each frame of a pinch.
 */
export const Caption = memo((props: Props) => {
  const { x, y, text, color, fontSize = typography.small.fontSize, upright, background } = props;
  const textWidth = Math.ceil(estimateTextWidth(text) * fontSize);
  // Without a background the box is invisible, so it is oversized: a wide font must not truncate.
  const width = background ? textWidth + space.md : 2 * textWidth;
  const lineHeight = fontSize * 1.5;
  const box = { left: x - width / 2, top: y - lineHeight / 2, width };
  return (
    <Text
      // It must fit its piece. Zooming in is what makes it larger.
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.caption,
        upright && styles.upright,
        { ...box, lineHeight, fontSize, color, backgroundColor: background },
      ]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    textAlign: 'center',
    fontWeight: typography.small.fontWeight,
    borderRadius: radius.tag,
  },
  upright: { transform: [{ rotate: '-90deg' }] },
});
