import { useTranslation } from 'react-i18next';
import type { Drawing } from '@core/drawing/types';
import { Toggle } from '@/components/common';
import type { Layers } from '../focus';
import { Panel } from './Panel';

interface Props {
  drawing: Drawing;
  layers: Layers;
  onChange(layers: Layers): void;
}

export function LayersPanel({ drawing, layers, onChange }: Props) {
  const { t } = useTranslation();
  const lines = (['marks', 'bends'] as const).filter(layer => drawing[layer].length > 0);
  return (
    <Panel
      title={t('drawing.tools.layers')}
      detail={lines.length === 0 ? t('drawing.layers.noLines') : undefined}
    >
      {(['labels', ...lines] as const).map(layer => (
        <Toggle
          key={layer}
          label={t(`drawing.layers.${layer}`)}
          value={layers[layer]}
          onChange={shown => onChange({ ...layers, [layer]: shown })}
        />
      ))}
    </Panel>
  );
}
