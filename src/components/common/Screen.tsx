import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants';
import type { Loadable } from '@/hooks';
import { FormScroll } from './FormScroll';
import { Header, type HeaderProps } from './Header';
import { layout } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { Loaded } from './States';

interface Props extends HeaderProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** From edge to edge above the content, such as a drawing. */
  top?: ReactNode;
  /** Figures, in a white strip above the content. */
  strip?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list. */
  fixed?: boolean;
  children?: ReactNode;
}

export function Screen({ top, strip, footer, fixed, refreshControl, children, ...header }: Props) {
  const insets = useSafeAreaInsets();
  const bottom = header.tab ? 0 : insets.bottom;
  const lead = (
    <>
      {top}
      {strip ? (
        <View style={styles.bar}>
          <View style={[layout.column, layout.page]}>{strip}</View>
        </View>
      ) : null}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, whose room is then not needed.
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <Header {...header} />
      </View>
      <OfflineBanner />
      {fixed ? (
        <View style={styles.screen}>
          {lead}
          {children}
        </View>
      ) : (
        <FormScroll refreshControl={refreshControl}>
          {lead}
          <View style={[layout.column, layout.page]}>{children}</View>
        </FormScroll>
      )}
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottom }]}>
        {footer ? <View style={[layout.column, layout.page, styles.actions]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Stands in for a screen whose record has not come: a header, and a spinner or a retry card. */
export const WaitingScreen = ({ title, from }: { title: string; from: Loadable<unknown> }) => (
  <Screen title={title}>
    <Loaded from={from}>{() => null}</Loaded>
  </Screen>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  actions: { gap: space.sm },
});
