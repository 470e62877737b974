import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '@/constants';

/** Torchside's mark: a torch cutting a plate. */
export const Mark = () => (
  <Svg width={64} height={64} viewBox="0 0 64 64">
    <Rect width={64} height={64} rx={14} fill={colors.accent} />
    <Path d="M24 10h16v12l-5 9h-6l-5-9zM10 43h18v6H10zM36 43h18v6H36z" fill={colors.onDark} />
    <Path d="M30 34h4l-2 20z" fill={colors.spark} />
  </Svg>
);
