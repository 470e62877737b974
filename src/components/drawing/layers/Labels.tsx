import { memo, useMemo } from 'react';
import { colors } from '@/constants';
import { getSelectedPiece, type Selection } from '../focus';
import { placeLabels, type Label } from '../geometry/labels';
import { Caption } from './Caption';
import type { LayerProps } from './Plate';

function getLabelColor({ piece }: Label, selection: Selection | null) {
  if (piece === getSelectedPiece(selection)) return colors.action;
  return selection && piece.part !== selection.part ? colors.onDarkQuiet : colors.onDark;
}

export const Labels = memo((props: LayerProps & { selection: Selection | null }) => {
  const { drawing, lens, selection } = props;
  const labels = useMemo(() => placeLabels(drawing, lens), [drawing, lens]);
  return labels.map((label, index) => (
    <Caption key={index} {...label} color={getLabelColor(label, selection)} />
  ));
});
