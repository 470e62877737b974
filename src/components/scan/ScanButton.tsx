import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { slipNoTyped } from '@core/flow/rules';
import { hasRole } from '@core/shop/access';
import { colors, size } from '@/constants';
import { useQueued, useUser } from '@/hooks';
import { useOpenSlip } from '@/hooks/useOpenSlip';
import { jobsByCode } from '@/services/transferSources';
import { Button, IconButton, Text } from '../common';
import { useSheets } from '../overlay';
import { AsRead } from './AsRead';
import { useScanner } from './useScanner';

/** Opens the job or the slip that a scanned or typed code names. */
export function ScanButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const queued = useQueued('confirmDataTransfer');
  const { choose, sheet } = useSheets();
  const { scanCode, scanner } = useScanner();
  const openSlip = useOpenSlip();

  const seesJobs = hasRole(user, 'operator', 'supervisor');
  const textKey = seesJobs ? 'transfer.find.anything' : 'transfer.find.slip';
  const findJobs = useMutation({ mutationFn: (code: string) => jobsByCode(code, user, queued) });

  const confirmRescan = (message: string, code: string) =>
    sheet<boolean>(t('transfer.find.notFound'), close => (
      <>
        <Text quiet centred>
          {message}
        </Text>
        <AsRead text={code} />
        <Button label={t('transfer.find.again')} icon={ScanLine} onPress={() => close(true)} />
        <Button label={t('common.cancel')} variant="secondary" onPress={close} />
      </>
    ));

  async function openScannedRecord(): Promise<void> {
    const code = await scanCode(t(`${textKey}.title`), t(`${textKey}.field`));
    if (code === null) return;

    const jobs = seesJobs ? await findJobs.mutateAsync(code).catch(() => null) : [];
    if (jobs?.length) {
      const choices = jobs.map(({ id, jobNo }) => ({ value: id, label: jobNo }));
      const title = t('transfer.find.severalJobs');
      const jobId = jobs.length === 1 ? jobs[0].id : await choose({ title, choices });
      if (jobId) navigation.navigate('Job', { jobId });
      return;
    }

    // Bare digits are read as a slip number only if they cannot be a job number or plate ID.
    if (await openSlip(seesJobs ? code : (slipNoTyped(code) ?? code))) return;
    const message = t(jobs ? `${textKey}.none` : 'transfer.find.notSaved');
    if (await confirmRescan(message, code)) return openScannedRecord();
  }

  return (
    <>
      {findJobs.isPending ? (
        <ActivityIndicator
          color={colors.text}
          aria-label={t('common.loading')}
          style={styles.busy}
        />
      ) : (
        <IconButton icon={ScanLine} label={t('transfer.find.button')} onPress={openScannedRecord} />
      )}
      {scanner}
    </>
  );
}

const styles = StyleSheet.create({ busy: { width: size.touch, height: size.touch } });
