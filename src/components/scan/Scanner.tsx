import Flashlight from 'lucide-react-native/icons/flashlight';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, KeyboardAvoidingView, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants';
import type { CameraProblem } from '@/device/types';
import { runtime } from '@/lib';
import { useSettings } from '@/stores';
import { Button, IconButton, Inline, layout, Stack, Text } from '../common';
import { AimingFrame } from './AimingFrame';
import { CodeField } from './CodeField';
import { NoCamera } from './NoCamera';

export interface ScannerProps {
  title: string;
  /** The label of a field for typing the code here. */
  field?: string;
  onDone(text: string | null): void;
}

function useInForeground() {
  const [inForeground, setInForeground] = useState(true);
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => setInForeground(state === 'active'));
    return () => watch.remove();
  }, []);
  return inForeground;
}

export function Scanner({ title, field, onDone }: ScannerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { CodeCamera, playScanSound } = runtime().device;
  const active = useInForeground();
  const [lamp, setLamp] = useState(false);
  const [problem, setProblem] = useState<CameraProblem | null>(null);

  function onCode(text: string) {
    if (useSettings.getState().scanSound) playScanSound();
    onDone(text);
  }
  const close = () => onDone(null);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={close}>
      <StatusBar barStyle="light-content" />
      <KeyboardAvoidingView behavior="padding" style={styles.scanner}>
        {!problem && (
          <CodeCamera active={active} lamp={lamp} onCode={onCode} onProblem={setProblem} />
        )}
        <Inline gap="xs" style={[styles.bar, { paddingTop: insets.top + space.sm }]}>
          <IconButton icon={X} label={t('common.close')} color={colors.onDark} onPress={close} />
          <Stack fill>
            <Text role="heading" variant="heading" color={colors.onDark} centred>
              {title}
            </Text>
          </Stack>
          <View style={styles.side}>
            {!problem && (
              <IconButton
                icon={Flashlight}
                label={t(lamp ? 'transfer.scanner.lampOff' : 'transfer.scanner.lampOn')}
                color={lamp ? colors.text : colors.onDark}
                background={lamp ? colors.spark : undefined}
                onPress={() => setLamp(!lamp)}
              />
            )}
          </View>
        </Inline>

        {problem ? <NoCamera problem={problem} /> : <AimingFrame />}

        <View style={[layout.column, styles.panel, { paddingBottom: insets.bottom + space.lg }]}>
          {field ? (
            <CodeField label={field} focused={problem !== null} onSubmit={onDone} />
          ) : (
            <Button
              label={t('transfer.scanner.type')}
              icon={KeyboardIcon}
              variant={problem ? 'primary' : 'secondary'}
              onPress={close}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: colors.canvas },
  bar: { padding: space.sm, backgroundColor: colors.canvasBar },
  side: { width: size.touch },
  panel: {
    padding: space.edge,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
