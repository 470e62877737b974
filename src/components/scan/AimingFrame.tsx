import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radius, space } from '@/constants';
import { Stack, Text } from '../common';

const CORNERS =
  'M2 20V8Q2 2 8 2H20 M80 2H92Q98 2 98 8V20 M98 80V92Q98 98 92 98H80 M20 98H8Q2 98 2 92V80';

export function AimingFrame() {
  const { t } = useTranslation();
  return (
    <Stack fill gap="xl" style={styles.overlay}>
      <View aria-hidden style={styles.frame}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%" fill="none" strokeLinecap="round">
          <Path d={CORNERS} stroke={colors.onDark} strokeWidth={1.6} />
          <Path d="M12 50H88" stroke={colors.spark} strokeWidth={0.8} />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text color={colors.onDark} centred>
          {t('transfer.scanner.aim')}
        </Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.edge,
    // The picture beneath takes taps to focus, and pinches.
    pointerEvents: 'none',
  },
  frame: { width: 260, height: 260, flexShrink: 1 },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.canvasBar,
  },
});
