import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobView } from '@/hooks';
import { dotted, formatKg, partFigures } from '@/utils';
import { Button, Card, Row, Rows, Swatch } from '../common';

const FIRST_ROWS = 20;

export function PartList({ view: { job, lines } }: { view: JobView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const started = job.reportIds.length > 0;

  return (
    <Card
      title={t('jobs.parts')}
      aside={dotted(t('common.pieces', { count: job.plannedQty }), formatKg(job.netWeight))}
    >
      <Rows>
        {lines.slice(0, shown).map(({ partId, partNo, order, part, plannedQty, cutQty }) => (
          <Row
            key={partId}
            title={dotted(partNo, part.revision && t('jobs.revision', { revision: part.revision }))}
            detail={dotted(...Object.values(partFigures(part)))}
            leading={<Swatch order={order} />}
            trailing={started ? `${cutQty} / ${plannedQty}` : `× ${plannedQty}`}
            onPress={() => navigation.navigate('Drawing', { jobId: job.id, partId })}
          />
        ))}
      </Rows>
      {lines.length > shown && (
        <Button
          compact
          variant="secondary"
          label={t('jobs.moreParts', { count: lines.length - shown })}
          onPress={() => setShown(3 * shown)}
        />
      )}
    </Card>
  );
}
