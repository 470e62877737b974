import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Doorway } from '@/components/auth';
import { Button, FormField, IconButton, Notice } from '@/components/common';
import { LanguageChips } from '@/components/me';
import { colors } from '@/constants';
import { signIn, signInProblem } from '@/services/session';
import { useSession } from '@/stores';

export function SignInScreen() {
  const { t } = useTranslation();
  const ended = useSession(state => state.ended);
  const [passwordShown, showPassword] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { email: ended?.email ?? '', password: '' },
    resolver: zodResolver(
      z.object({
        email: z.string().normalize('NFKC').trim().min(1, t('common.required')),
        password: z.string().min(1, t('common.required')),
      }),
    ),
  });
  const attempt = useMutation({
    mutationFn: (login: { email: string; password: string }) => signIn(login.email, login.password),
    // The cache would otherwise keep the password for minutes.
    gcTime: 0,
  });
  const submit = handleSubmit(login => attempt.isPending || attempt.mutate(login));
  const problem = attempt.error ? signInProblem(attempt.error) : ended?.why;

  return (
    <Doorway>
      <FormField
        control={control}
        name="email"
        label={t('me.signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('me.signIn.password')}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!passwordShown}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        trailing={
          <IconButton
            icon={passwordShown ? EyeOff : Eye}
            label={t(passwordShown ? 'me.signIn.hide' : 'me.signIn.show')}
            color={colors.quiet}
            onPress={() => showPassword(!passwordShown)}
          />
        }
      />
      {problem && (
        <Notice
          tone={attempt.error ? 'danger' : 'warning'}
          text={t(`me.signIn.problems.${problem}`)}
        />
      )}
      <Button label={t('me.signIn.submit')} busy={attempt.isPending} onPress={submit} />
      <LanguageChips />
    </Doorway>
  );
}
