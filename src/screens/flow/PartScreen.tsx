import { useTranslation } from 'react-i18next';
import type { Part } from '@core/jobs/records';
import { Card, Figures, Loaded, Notice, Screen, WaitingScreen } from '@/components/common';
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
  const partRecord = useRecord('parts', partId);
  const total = usePartTotal(partId);
  const part = partRecord.data;
  // Offline, the device may have only the total. That is enough to show queued work and its photo.
  const partName = part ?? (partRecord.error && total.data);
  const projectName = useProjectName(partName?.projectId);
  if (!partName) return <WaitingScreen title={t('common.screens.partQuery')} from={partRecord} />;

  return (
    <Screen
      title={partLabel(partName, t)}
      subtitle={projectName}
      top={part && <PartDrawingFrame part={part} />}
      strip={part && <Dimensions part={part} />}
    >
      {part ? <Measures part={part} /> : <Notice tone="info" text={t('flow.part.noRecord')} />}
      <Loaded from={total}>{data => <PartWhereabouts total={data} />}</Loaded>
      <PartHistory partId={partId} />
    </Screen>
  );
}

function Measures({ part }: { part: Part }) {
  const { t } = useTranslation();
  const values = partFigures(part);
  return (
    <Card>
      <Figures
        figures={MEASURES.map(name => ({ label: t(`common.${name}`), value: values[name] }))}
      />
    </Card>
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
