import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useUnsyncedCount } from '@/hooks';
import { signOut } from '@/services/session';
import { useOffline } from '@/stores';
import { errorText } from '@/utils';
import { Button } from '../common';
import { useSheets } from '../overlay';

export function SignOutButton() {
  const { t } = useTranslation();
  const { confirm, toast } = useSheets();
  const unsynced = useUnsyncedCount();
  const offline = useOffline();
  const warnings = [
    ...(unsynced > 0 ? [t('me.signOut.unsent', { count: unsynced })] : []),
    ...(offline ? [t('me.signOut.offline')] : []),
  ];

  async function onPress() {
    const agreed =
      warnings.length === 0 ||
      (await confirm({
        title: t('me.signOut.question'),
        message: warnings.join('\n'),
        accept: t('me.signOut.anyway'),
        decline: t('me.signOut.stay'),
        risky: true,
      }));
    if (agreed) await signOut().catch(error => toast(errorText(error)));
  }

  return <Button label={t('me.signOut.action')} icon={LogOut} variant="danger" onPress={onPress} />;
}
