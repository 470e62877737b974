import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TransferSlip } from '@core/flow/records';
import { slipNoIn, whyNotSign } from '@core/flow/rules';
import { hasRole } from '@core/shop/access';
import { useSheets } from '@/components/overlay';
import { slipNumberedSource } from '@/services/flowSources';
import { download, read } from '@/services/records';
import { isOffline } from '@/stores';
import { errorText } from '@/utils';
import { useUser } from './useSignedIn';

/**
 * Opens the slip that a scanned or typed code names, or says why not. It resolves false, having
 * said nothing, when no slip has that code: the text may then be something else's.
 */
export function useOpenSlip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { confirm } = useSheets();

  async function open(slip: TransferSlip) {
    const obstacle = hasRole(user, 'receiver') && whyNotSign(slip, user);
    const wanted =
      !obstacle ||
      (await confirm({
        title: t('flow.receipt.cannotSign'),
        message: errorText(obstacle),
        accept: t('flow.receipt.view'),
        decline: t('common.ok'),
      }));
    if (wanted) navigation.navigate('Slip', { slipId: slip.id });
  }

  return async (code: string): Promise<boolean> => {
    const slipNo = slipNoIn(code);
    if (!slipNo) return false;
    try {
      const [slip] = await (isOffline() ? read : download)(slipNumberedSource(slipNo));
      if (!slip) return false;
      await open(slip);
    } catch (error) {
      const message = isOffline() ? t('common.needsNetwork') : errorText(error);
      await confirm({ title: slipNo, message, accept: t('common.ok'), decline: null });
    }
    return true;
  };
}
