import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { colors, radius, size, space } from '@/constants';
import { layout, Text } from '../common';
import { MenuBody } from './MenuBody';
import { PromptBody } from './PromptBody';
import { QuestionBody } from './QuestionBody';
import { Sheet } from './Sheet';
import { SheetsContext, type Overlay } from './useSheets';

const TOAST_MS = 3_500;
let lastKey = 0;

export function OverlayHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ key: number; message: string } | null>(null);
  // A queue: only the first sheet is shown.
  const [sheets, setSheets] = useState<{ key: number; sheet: ReactNode }[]>([]);

  const overlay = useMemo((): Overlay => {
    function open<Result>(
      title: string,
      content: (close: (result?: Result) => void) => ReactNode,
      { warning = false, canDismiss = (): boolean => true } = {},
    ) {
      Keyboard.dismiss();
      return new Promise<Result | undefined>(resolve => {
        const key = ++lastKey;
        const close = (result?: Result) => {
          setSheets(waiting => waiting.filter(other => other.key !== key));
          resolve(result);
        };
        const sheet = (
          <Sheet
            title={title}
            warning={warning}
            onDismiss={() => (canDismiss() ? close() : Keyboard.dismiss())}
          >
            <Fragment key={key}>{content(close)}</Fragment>
          </Sheet>
        );
        setSheets(waiting => [...waiting, { key, sheet }]);
      });
    }
    return {
      toast: message => setToast({ key: ++lastKey, message }),
      sheet: open,
      choose: menu => open(menu.title, pick => <MenuBody menu={menu} pick={pick} />),
      confirm: question =>
        open(question.title, answer => <QuestionBody question={question} answer={answer} />, {
          warning: question.risky,
        }).then(Boolean),
      ask(prompt) {
        // Once text is typed, only Cancel discards it: a glove easily touches the scrim.
        let typedText = '';
        return open(
          prompt.title,
          close => (
            <PromptBody prompt={prompt} close={close} onChangeText={text => (typedText = text)} />
          ),
          { canDismiss: () => typedText === '' },
        ).then(Boolean);
      },
    };
  }, []);

  return (
    <SheetsContext value={overlay}>
      {children}
      {sheets[0]?.sheet}
      {toast && (
        <View style={styles.toastLayer}>
          <Snackbar
            key={toast.key}
            visible
            duration={TOAST_MS}
            onDismiss={() => setToast(null)}
            wrapperStyle={layout.column}
            style={styles.toast}
          >
            <Text color={colors.onDark}>{toast.message}</Text>
          </Snackbar>
        </View>
      )}
    </SheetsContext>
  );
}

const styles = StyleSheet.create({
  // Clear of the main button, and never in the way of a tap.
  toastLayer: {
    ...StyleSheet.absoluteFill,
    bottom: size.control + space.xl,
    pointerEvents: 'none',
  },
  toast: { borderRadius: radius.card },
});
