import { useTranslation } from 'react-i18next';
import { WaitingScreen } from '@/components/common';
import { FullViewer, useKeepAwake } from '@/components/drawing';
import { useRecord } from '@/hooks';
import { usePartArtwork } from '@/hooks/useArtwork';
import type { ScreenProps } from '@/navigation/types';
import { dotted, formatMm } from '@/utils';
import { useClose } from './useClose';

export function PartDrawingScreen({ route }: ScreenProps<'PartDrawing'>) {
  const { t } = useTranslation();
  const close = useClose();
  useKeepAwake();
  const record = useRecord('parts', route.params.partId);
  const part = record.data;
  const artwork = usePartArtwork(part);
  if (!part) return <WaitingScreen title={t('drawing.title')} from={record} />;

  return (
    <FullViewer
      title={part.partNo}
      subtitle={dotted(part.material, formatMm(part.thickness))}
      from={artwork}
      lines={[{ part }]}
      onClose={close}
    />
  );
}
