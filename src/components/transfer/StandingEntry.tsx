import { useTranslation } from 'react-i18next';
import type { ConfirmedPlate } from '@core/transfer/records';
import { formatDateTime } from '@/utils';
import { Card, Stack, Text } from '../common';
import { plateLine } from './plateTexts';

/** The entry that a correction would replace. */
export function StandingEntry({ plate }: { plate: ConfirmedPlate }) {
  const { t } = useTranslation();
  const confirmed = { name: plate.confirmedByName, time: formatDateTime(plate.confirmedAt) };
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{plateLine(plate, t)}</Text>
        <Text quiet>{t('transfer.correction.standing', confirmed)}</Text>
      </Stack>
    </Card>
  );
}
