import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSheets } from '@/components/overlay/useSheets';
import type { Work } from '@/services/queue';
import { isOffline } from '@/stores';
import { useQueue } from './useSignedIn';

/** Hands a form's work to the queue, and says "Saved" only once it is on the device. */
export function useSaveWork(onSaved: () => void) {
  const { t } = useTranslation();
  const { toast } = useSheets();
  const queue = useQueue();
  return useMutation({
    mutationFn: ({ photo, ...work }: Work & { photo?: Uint8Array | null }) =>
      queue.save(work, photo),
    onSuccess() {
      toast(t(isOffline() ? 'common.savedOffline' : 'common.savedAndSending'));
      onSaved();
    },
  });
}
