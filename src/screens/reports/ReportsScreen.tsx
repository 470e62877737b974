import { useTranslation } from 'react-i18next';
import { REPORT_TYPES } from '@core/reports/records';
import { Card, IconBadge, NeedsNetwork, Row, Rows, Screen } from '@/components/common';
import { REPORTS } from '@/components/reports';
import type { ScreenProps } from '@/navigation/types';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.screens.reports')}>
      <NeedsNetwork />
      <Card>
        <Rows>
          {REPORT_TYPES.map(type => (
            <Row
              key={type}
              leading={<IconBadge icon={REPORTS[type].icon} tone="neutral" />}
              title={t(`reports.types.${type}.title`)}
              detail={t(`reports.types.${type}.about`)}
              onPress={() => navigation.navigate('Report', { type })}
            />
          ))}
        </Rows>
      </Card>
    </Screen>
  );
}
