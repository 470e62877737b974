import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { offNominal, TOLERANCE_MM, withinTolerance } from '@core/transfer/thickness';
import { colors, radius, space, tones } from '@/constants';
import { formatMm, formatNumber } from '@/utils';
import { Stack, Tag, Text } from '../common';
import { offNominalText } from './plateTexts';

/** The scale runs this far to each side, so its middle half is the tolerance. */
const REACH_MM = 2 * TOLERANCE_MM;

interface Props {
  nominal: number;
  measured: number | null;
}

function verdictOf({ nominal, measured }: Props, t: TFunction) {
  if (measured === null) {
    const label = t('transfer.gauge.tolerance', { tolerance: formatMm(TOLERANCE_MM) });
    return { tone: 'neutral', icon: Ruler, label } as const;
  }
  return withinTolerance(measured, nominal)
    ? ({ tone: 'good', icon: CircleCheck, label: t('transfer.gauge.within') } as const)
    : ({
        tone: 'warning',
        icon: TriangleAlert,
        label: offNominalText(measured, nominal, t),
      } as const);
}

function placeOnScale(offMm: number) {
  const share = Math.max(-1, Math.min(1, offMm / REACH_MM));
  return { left: `${50 + 50 * share}%` } as const;
}

export function ThicknessGauge({ nominal, measured }: Props) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <View aria-hidden style={styles.track}>
        <View style={styles.allowed} />
        {measured !== null && (
          <View style={[styles.needle, placeOnScale(offNominal(measured, nominal))]} />
        )}
      </View>
      <View aria-hidden style={styles.scale}>
        {[-TOLERANCE_MM, 0, TOLERANCE_MM].map(off => (
          <Text key={off} variant="caption" quiet centred style={styles.figure}>
            {formatNumber(Math.max(0, nominal + off), 2)}
          </Text>
        ))}
      </View>
      <View role="status" aria-live="polite" style={styles.verdict}>
        <Tag {...verdictOf({ nominal, measured }, t)} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    marginVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.spark,
  },
  allowed: { flex: 1, marginHorizontal: '25%', backgroundColor: tones.good.ink },
  needle: {
    position: 'absolute',
    top: -8,
    width: 8,
    height: 26,
    marginLeft: -4,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  scale: { flexDirection: 'row', justifyContent: 'center' },
  figure: { width: '25%' },
  verdict: { alignItems: 'center' },
});
