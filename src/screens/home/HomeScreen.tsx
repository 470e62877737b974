import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { hasRole } from '@core/shop/access';
import { layout, OfflineBanner } from '@/components/common';
import { CountTiles, IconTiles, Masthead, NextJob } from '@/components/home';
import { SignInAgain } from '@/components/offline';
import { ReportGrid } from '@/components/reports';
import { useKeptFresh, useUser } from '@/hooks';
import { offlineFlowSources } from '@/services/flowSources';

export function HomeScreen() {
  const user = useUser();
  // Home is always mounted, so the forms that must open offline have their records by then.
  useKeptFresh(offlineFlowSources(user));

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <OfflineBanner />
      {/* The scanner's modal is a descendant, so this view could capture its taps. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.page]}
      >
        <Masthead />
        <SignInAgain />
        {hasRole(user, 'operator') && <NextJob />}
        <CountTiles />
        <IconTiles />
        {hasRole(user, 'supervisor') && <ReportGrid />}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
