import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { distance } from '@core/drawing/edges';
import { Figures, IconButton } from '@/components/common';
import { formatMm } from '@/utils';
import type { Snap } from '../geometry/snap';
import { Panel } from './Panel';

export function MeasurePanel({ ends, onChange }: { ends: Snap[]; onChange(ends: Snap[]): void }) {
  const { t } = useTranslation();
  const [start, end] = ends;
  const [from, to] = ends.map(({ kind, diameter }) =>
    diameter
      ? t('drawing.snaps.circle', { diameter: formatMm(diameter, 1) })
      : t(`drawing.snaps.${kind}`),
  );
  const prompt = (['first', 'second', 'done'] as const)[ends.length];
  const lengths = end && {
    distance: distance(start, end),
    alongX: Math.abs(end.x - start.x),
    alongY: Math.abs(end.y - start.y),
  };
  return (
    <Panel
      title={t('drawing.tools.measure')}
      detail={t(`drawing.measure.${prompt}`, { from, to })}
      trailing={
        <IconButton
          icon={Undo}
          label={t('drawing.measure.undo')}
          disabled={!start}
          onPress={() => onChange(ends.slice(0, -1))}
        />
      }
    >
      <Figures
        figures={(['distance', 'alongX', 'alongY'] as const).map(figure => ({
          label: t(`drawing.measure.${figure}`),
          value: lengths ? formatMm(lengths[figure], 1) : '–',
        }))}
      />
    </Panel>
  );
}
