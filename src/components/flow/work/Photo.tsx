import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common';
import { colors, radius } from '@/constants';
import { useQueue } from '@/hooks';
import { drawings } from '@/services/drawings';

export function Photo({ bytes }: { bytes: Uint8Array }) {
  const { t } = useTranslation();
  const source = useMemo(
    () => ({ uri: `data:image/jpeg;base64,${fromByteArray(bytes)}` }),
    [bytes],
  );
  return (
    <Image
      source={source}
      accessible
      aria-label={t('flow.photo.label')}
      resizeMode="contain"
      style={styles.photo}
    />
  );
}

/** An inspection's photo: the server's once it has a key, and until then the one in the queue. */
export function InspectionPhoto({ id, photoKey }: { id: string; photoKey: string | null }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const { data, error, refetch } = useQuery({
    queryKey: ['photo', id, photoKey],
    queryFn: () =>
      photoKey
        ? drawings().get({ record: 'inspections', id, field: 'photoKey', content: photoKey })
        : queue.readPhoto(id),
    gcTime: 0,
  });
  if (data) return <Photo bytes={data} />;
  if (!error) return <View style={styles.photo} />;
  return (
    <Button
      compact
      variant="secondary"
      icon={ImageOff}
      label={t('flow.photo.reload')}
      onPress={refetch}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.control,
    backgroundColor: colors.canvas,
  },
});
