import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SlipLine, TransferSlip } from '@core/flow/records';
import { slipCounts, whyNotWithdraw } from '@core/flow/rules';
import { CardList, Screen, Text } from '@/components/common';
import { useUser } from '@/hooks';
import { dotted } from '@/utils';
import { PartCard } from '../PartCard';
import { linesOf } from './lines';
import { SlipCode, SlipCourse } from './SlipHead';
import { WithdrawButton } from './WithdrawButton';

/** A slip for someone who is not about to sign it. */
export function SlipView({ slip }: { slip: TransferSlip }) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen
      fixed
      title={slip.slipNo}
      subtitle={t('flow.slip.title')}
      footer={!whyNotWithdraw(slip, user) && <WithdrawButton slip={slip} />}
    >
      <CardList
        items={linesOf(slip)}
        header={
          <>
            {slip.status === 'issued' && <SlipCode slipNo={slip.slipNo} />}
            <SlipCourse slip={slip} />
          </>
        }
        renderItem={line => <SlipLineCard slip={slip} line={line} />}
      />
    </Screen>
  );
}

export function SlipLineCard({ slip, line }: { slip: TransferSlip; line: SlipLine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { issued, accepted, returned } = slipCounts({ ...slip, lines: [line] });
  return (
    <PartCard part={line} onPress={() => navigation.navigate('Part', { partId: line.partId })}>
      <Text>
        {dotted(
          t('common.pieces', { count: issued }),
          accepted > 0 && t('flow.slip.accepted', { count: accepted }),
          returned > 0 && t('flow.slip.returned', { count: returned }),
        )}
      </Text>
    </PartCard>
  );
}
