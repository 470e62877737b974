import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import type { PartTotal } from '@core/flow/records';
import { Card, IconBadge, Row, Rows, Text, type TagLook } from '@/components/common';
import { formatNumber } from '@/utils';
import { StepProgress } from './StepProgress';
import { useBalances } from './useBalances';

/** Where a part's cut pieces are now, and how far they have been worked. */
export function PartWhereabouts({ total }: { total: PartTotal | null }) {
  const { t } = useTranslation();
  if (!total?.goodQty) {
    return (
      <Card title={t('flow.part.location')}>
        <Text quiet>{t('flow.part.notCut')}</Text>
      </Card>
    );
  }
  return (
    <>
      <Card title={t('flow.part.location')} aside={t('flow.part.cut', { count: total.goodQty })}>
        <Places total={total} />
      </Card>
      {total.steps.length > 0 && (
        <Card title={t('flow.part.steps')}>
          <StepProgress total={total} />
        </Card>
      )}
    </>
  );
}

function Places({ total }: { total: PartTotal }) {
  const { t } = useTranslation();
  const places: (TagLook & { name: string; qty: number })[] = [
    ...useBalances(total).map(balance => ({ ...balance, icon: MapPin, tone: 'good' as const })),
    { name: t('flow.part.inTransit'), qty: total.inTransitQty, icon: Truck, tone: 'info' },
    { name: t('flow.part.scrapped'), qty: total.scrappedQty, icon: Trash, tone: 'danger' },
  ];
  return (
    <Rows>
      {places
        .filter(({ qty }) => qty > 0)
        .map(({ name, qty, icon, tone }, index) => (
          <Row
            key={index}
            title={name}
            leading={<IconBadge icon={icon} tone={tone} />}
            trailing={`× ${formatNumber(qty)}`}
          />
        ))}
    </Rows>
  );
}
