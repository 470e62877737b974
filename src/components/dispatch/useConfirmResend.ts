import { useTranslation } from 'react-i18next';
import type { HeldFile, Machine } from '@core/dispatch/records';
import { useSheets } from '@/components/overlay';

/** Names each machine and file that a job already has, and asks before it goes out again. */
export function useConfirmResend() {
  const { t } = useTranslation();
  const sheets = useSheets();

  return (files: HeldFile[], to: Machine) => {
    const copies = files.map(({ verified, machineCode, fileName }) =>
      t(verified ? 'dispatch.resend.isOn' : 'dispatch.resend.mayBeOn', { machineCode, fileName }),
    );
    const elsewhere = files.some(file => file.machineId !== to.id);
    const advice = t(elsewhere ? 'dispatch.resend.elsewhere' : 'dispatch.resend.sameMachine');
    return sheets.confirm({
      title: t('dispatch.resend.title'),
      message: [...copies, advice].join('\n'),
      accept: t('dispatch.resend.accept', { machine: to.code }),
      risky: true,
    });
  };
}
