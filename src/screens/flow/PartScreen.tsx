import { useTranslation } from 'react-i18next';
import type { Part } from '@core/jobs/records';
import { Card, Figures, Loaded, Screen, WaitingScreen } from '@/components/common';
import { PartDrawingFrame } from '@/components/drawing';
import { PartHistory, partLabel, PartWhereabouts } from '@/components/flow';
import { useProjectName, useRecord } from '@/hooks';
import { usePartTotal } from '@/hooks/usePartTotal';
import type { ScreenProps } from '@/navigation/types';
import { formatMm, formatSize, partFigures } from '@/utils';

const MEASURES = ['perimeter', 'area', 'netWeight'] as const;

export function PartScreen({ route }: ScreenProps<'Part'>) {
  const { t } = useTranslation();
  const { partId } = route.params;
  const record = useRecord('parts', partId);
  const part = record.data;
  const project = useProjectName(part?.projectId);
  const total = usePartTotal(partId);
  if (!part) return <WaitingScreen title={t('common.screens.partQuery')} from={record} />;

  const measures = MEASURES.map(name => ({
    label: t(`common.${name}`),
    value: partFigures(part)[name],
  }));
  return (
    <Screen
      title={partLabel(part, t)}
      subtitle={project}
      top={<PartDrawingFrame part={part} />}
      strip={<Dimensions part={part} />}
    >
      <Card>
        <Figures figures={measures} />
      </Card>
      <Loaded from={total}>{data => <PartWhereabouts total={data} />}</Loaded>
      <PartHistory partId={partId} />
    </Screen>
  );
}

function Dimensions({ part: { material, thickness, length, width } }: { part: Part }) {
  const { t } = useTranslation();
  return (
    <Figures
      figures={[
        { label: t('common.material'), value: material },
        { label: t('common.thickness'), value: formatMm(thickness) },
        { label: t('flow.part.size'), value: length && width ? formatSize(length, width) : '–' },
      ]}
    />
  );
}
