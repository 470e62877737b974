import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TransferSlip } from '@core/flow/records';
import { slipCounts } from '@core/flow/rules';
import { Card, Stack, Tag, Text } from '@/components/common';
import { tones } from '@/constants';
import { dotted, formatDateTime } from '@/utils';
import { SLIP_LOOKS } from './looks';

const PARTS_NAMED = 3;

export function SlipCard({ slip }: { slip: TransferSlip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, lines, fromStationName: from, toStationName: to } = slip;
  const { issued, returned } = slipCounts(slip);
  const unnamed = lines.length - PARTS_NAMED;
  const partNos = lines.slice(0, PARTS_NAMED).map(line => line.partNo);

  return (
    <Card
      title={slip.slipNo}
      aside={<Tag label={t(`flow.slip.status.${status}`)} {...SLIP_LOOKS[status]} />}
      onPress={() => navigation.navigate('Slip', { slipId: slip.id })}
    >
      <Stack gap="xs">
        <Text variant="strong">{t('flow.slip.route', { from, to })}</Text>
        <Text quiet>
          {dotted(
            t('common.pieces', { count: issued }),
            partNos.join(', '),
            unnamed > 0 && t('flow.slip.andMore', { count: unnamed }),
          )}
        </Text>
        <Text quiet>{dotted(slip.issuedByName, formatDateTime(slip.issuedAt))}</Text>
        {returned > 0 && (
          <Text color={tones[SLIP_LOOKS[status].tone].ink}>
            {dotted(t('flow.slip.cameBack', { count: returned, station: from }), slip.rejectReason)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
