import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Empty, layout } from '@/components/common';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layout.column, layout.page, styles.middle]}>
      <Empty
        icon={TriangleAlert}
        title={t('common.crash.title')}
        text={t('common.crash.message')}
      />
      {navigation.canGoBack() && (
        <Button label={t('common.crash.back')} onPress={navigation.goBack} />
      )}
      <Button label={t('common.retry')} variant="secondary" onPress={resetErrorBoundary} />
    </View>
  );
}

/** Keeps a crash inside its screen. The queue lives outside React, and goes on syncing. */
export const guardScreen = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center' } });
