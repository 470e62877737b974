import { useTranslation } from 'react-i18next';
import { signOut } from '@/services/session';
import { useSession } from '@/stores';
import { Button, Notice } from '../common';

/** Shows only when Firebase has dropped the sign-in. Until the user acts, saved jobs still open. */
export function SignInAgain() {
  const { t } = useTranslation();
  if (!useSession(({ tokenLost }) => tokenLost)) return null;
  return (
    <Notice tone="warning" text={t('me.signIn.problems.tokenLost')}>
      <Button compact label={t('me.signIn.submit')} onPress={() => signOut('tokenLost')} />
    </Notice>
  );
}
