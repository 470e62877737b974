import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants';
import { COMPOSITED } from '@/constants/canvas';
import type { Camera, Size } from '../geometry/camera';
import { lensOf, type Lens } from '../geometry/lens';

export type Paint = (lens: Lens) => ReactNode;

interface Props extends Size {
  camera: Camera;
  turned: boolean;
  paint: Paint;
}

/**
 * Positions content that was rendered for `camera`. This view has exactly the stage's layout: with
 * another size, pixel rounding would shift its transform origin, and the zoom would multiply that.
 */
export function SheetTransform({ camera, children }: { camera: Camera; children: ReactNode }) {
  const { x, y, mmPerPoint } = camera;
  const transform = [{ translateX: x }, { translateY: y }, { scale: mmPerPoint }];
  return <View style={[styles.centred, { transform }]}>{children}</View>;
}

/**
 * The drawing as one camera sees it. Its transform is committed with its content, and the stage's
 * own depends on neither, so a redraw cannot flicker.
 */
export const Sheet = memo(({ camera, width, height, turned, paint }: Props) => {
  const lens = useMemo(
    () => lensOf(camera, { width, height }, turned),
    [camera, width, height, turned],
  );
  return (
    <SheetTransform camera={camera}>
      <View testID="sheet" style={[styles.sheet, { width, height }]}>
        {paint(lens)}
      </View>
    </SheetTransform>
  );
});

const styles = StyleSheet.create({
  centred: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  sheet: { ...COMPOSITED, overflow: 'hidden', backgroundColor: colors.canvas },
});
