import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '@/components/overlay/useSheets';

/**
 * Asks before a filled form is left. It returns `leave`, for once the form is saved: that goes back,
 * or takes the step given, without asking.
 */
export function useLeaveGuard(filled: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useSheets();
  const saved = useRef(false);

  usePreventRemove(filled, async ({ data }) => {
    const agreed =
      saved.current ||
      (await confirm({
        title: t('common.leave.title'),
        message: t('common.leave.message'),
        accept: t('common.leave.discard'),
        decline: t('common.leave.stay'),
        risky: true,
      }));
    if (agreed) navigation.dispatch(data.action);
  });

  return (step: () => void = navigation.goBack) => {
    saved.current = true;
    // The user may have left during the save, and `goBack` would then pop another screen.
    if (navigation.isFocused()) step();
  };
}
