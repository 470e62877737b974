import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** Renders `children` over the navigator, and blocks input to it. */
export function ModalLayer({ title, onDismiss, children }: Props) {
  // UIKit ignores a presentation while another `Modal` is open or closing, and React Native does
  // not retry it. A plain view has no such limit, and iOS has no back button to intercept.
  if (Platform.OS === 'ios') {
    return (
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
