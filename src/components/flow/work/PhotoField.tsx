import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Inline, Notice } from '@/components/common';
import { runtime } from '@/lib';
import { Photo } from './Photo';

interface Props {
  photo: Uint8Array | null;
  onChange(photo: Uint8Array | null): void;
}

export function PhotoField({ photo, onChange }: Props) {
  const { t } = useTranslation();
  const camera = useMutation({
    mutationFn: () => runtime().device.takePhoto(),
    onSuccess: result => result.outcome === 'taken' && onChange(result.bytes),
    gcTime: 0,
  });
  const outcome = camera.data?.outcome;

  return (
    <>
      {photo && <Photo bytes={photo} />}
      {(outcome === 'denied' || outcome === 'absent') && (
        <Notice tone="info" text={t(`flow.photo.${outcome}`)} />
      )}
      <ErrorNotice error={camera.error} />
      <Inline>
        <Button
          fill
          compact
          variant="secondary"
          icon={Camera}
          label={t(photo ? 'flow.photo.retake' : 'flow.photo.add')}
          onPress={camera.mutate}
        />
        {photo && (
          <Button
            fill
            compact
            variant="secondary"
            label={t('flow.photo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
    </>
  );
}
