import { useTranslation } from 'react-i18next';
import type { Drawing } from '@core/drawing/types';
import { Figures } from '@/components/common';
import { formatNumber } from '@/utils';
import { Pager, Panel } from './Panel';
import { Slider } from './Slider';

interface Props {
  drawing: Drawing;
  step: number;
  onStep(step: number): void;
}

export function CutPathPanel({ drawing: { cuts, cutLength }, step, onStep }: Props) {
  const { t } = useTranslation();
  return (
    <Panel
      title={t('drawing.tools.cutPath')}
      trailing={<Pager of="cut" at={step} count={cuts.length} onChange={onStep} />}
    >
      <Figures
        figures={[
          { label: t('drawing.cutLength'), value: `${formatNumber(cutLength / 1000, 2, 2)} m` },
          { label: t('drawing.pierces'), value: formatNumber(cuts.length) },
        ]}
      />
      <Slider label={t('drawing.cutOrder')} value={step} most={cuts.length} onChange={onStep} />
    </Panel>
  );
}
