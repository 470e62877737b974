import { boxAround } from '@core/drawing/boxes';
import type { Box, Point } from '@core/drawing/types';
import { getVisibleBox, type Camera, type Size } from './camera';

/** One still view of the plate: what a canvas of this size shows of it, and where. */
export interface Lens extends Size {
  mmPerPoint: number;
  turned: boolean;
  /** The part of the plate that is in view. */
  seen: Box;
  project(onPlate: Point): Point;
}

/**
 * From the machine's axes to the screen's, or back again. Y points up the screen; on a turned plate
 * X does, as for someone who stands at the origin's end of the table.
 */
export const flip = ({ x, y }: Point, turned: boolean): Point =>
  turned ? { x: -y, y: -x } : { x, y: -y };

export const cornersOf = ({ minX, minY, maxX, maxY }: Box): Point[] => [
  { x: minX, y: minY },
  { x: maxX, y: minY },
  { x: maxX, y: maxY },
  { x: minX, y: maxY },
];

export const flipBox = (box: Box, turned: boolean) =>
  boxAround(cornersOf(box).map(corner => flip(corner, turned)));

export function lensOf(camera: Camera, size: Size, turned: boolean): Lens {
  const { width, height } = size;
  const { mmPerPoint } = camera;
  return {
    width,
    height,
    mmPerPoint,
    turned,
    seen: flipBox(getVisibleBox(camera, { width, height }), turned),
    project(onPlate) {
      const { x, y } = flip(onPlate, turned);
      return {
        x: width / 2 + (x - camera.x) / mmPerPoint,
        y: height / 2 + (y - camera.y) / mmPerPoint,
      };
    },
  };
}

export const isInView = ({ x, y }: Point, { seen }: Lens) =>
  x >= seen.minX && x <= seen.maxX && y >= seen.minY && y <= seen.maxY;
