import { useTranslation } from 'react-i18next';
import { WaitingScreen } from '@/components/common';
import { FullViewer, useKeepAwake } from '@/components/drawing';
import { useJob } from '@/hooks';
import { useJobArtwork } from '@/hooks/useArtwork';
import type { ScreenProps } from '@/navigation/types';
import { dotted, formatMm } from '@/utils';
import { useClose } from './useClose';

export function DrawingScreen({ route }: ScreenProps<'Drawing'>) {
  const { t } = useTranslation();
  const close = useClose();
  useKeepAwake();
  const view = useJob(route.params.jobId);
  const artwork = useJobArtwork(view.data?.job);
  if (!view.data) return <WaitingScreen title={t('drawing.title')} from={view} />;

  const { job, lines } = view.data;
  return (
    <FullViewer
      title={job.jobNo}
      subtitle={dotted(job.plateMaterial, formatMm(job.nominalThickness))}
      from={artwork}
      lines={lines}
      partId={route.params.partId}
      pieceIndex={route.params.pieceIndex}
      onClose={close}
    />
  );
}
