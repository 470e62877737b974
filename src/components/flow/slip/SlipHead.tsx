import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { TransferSlip } from '@core/flow/records';
import { slipCounts } from '@core/flow/rules';
import { Card, Text, Timeline, type TimelineEntry } from '@/components/common';
import { space } from '@/constants';
import { dotted, formatDateTime } from '@/utils';
import { describeOutcome } from './describeOutcome';
import { SLIP_LOOKS } from './looks';

const CODE_SIZE = 168;

export function SlipCode({ slipNo }: { slipNo: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('flow.slip.qrCode', { slipNo })}
        style={styles.code}
      >
        <QRCode value={slipNo} size={CODE_SIZE} ecl="H" />
      </View>
      <View>
        <Text variant="display" centred>
          {slipNo}
        </Text>
        <Text quiet centred>
          {t('flow.slip.showCode')}
        </Text>
      </View>
    </Card>
  );
}

/** Who issued a slip and who signed it, when and where. */
export function SlipCourse({ slip }: { slip: TransferSlip }) {
  const { t } = useTranslation();
  const { status, settledAt, fromStationName, toStationName } = slip;
  const { issued } = slipCounts(slip);

  const issue: TimelineEntry = {
    key: 'issue',
    ...SLIP_LOOKS.issued,
    title: t('flow.slip.issuedFrom', { station: fromStationName }),
    detail: dotted(t('common.pieces', { count: issued }), slip.issuedByName),
    time: formatDateTime(slip.issuedAt),
  };
  const outcome: TimelineEntry = {
    key: 'outcome',
    ...SLIP_LOOKS[status],
    title: t(`flow.slip.outcome.${status}`, { station: toStationName }),
    ...(settledAt === null
      ? { ahead: true, icon: Signature }
      : { detail: describeOutcome(slip, t), time: formatDateTime(settledAt) }),
  };
  return (
    <Card>
      <Timeline entries={[issue, outcome]} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center', padding: space.lg } });
