import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CutReport } from '@core/cutting/records';
import { plain } from '@core/search';
import { Button, Card, Loaded, PagedList, Row, Rows, SearchField, Text } from '@/components/common';
import { usePaged, useSearch, useSource } from '@/hooks';
import { cutsOfHeatQuery } from '@/services/flowSources';
import { recordsSource } from '@/services/records';
import { formatDate } from '@/utils';
import { partLabel } from '../partLabel';

const FIRST_PARTS = 10;

export function ByHeat({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { text, setText, settled } = useSearch();
  const heatNo = plain(settled);
  return (
    <PagedList
      from={{ ...usePaged(heatNo ? cutsOfHeatQuery(heatNo) : null), ...(!heatNo && { data: [] }) }}
      header={
        <>
          {header}
          <SearchField label={t('flow.query.heatNo')} value={text} onChangeText={setText} />
        </>
      }
      renderItem={cut => <CutCard cut={cut} />}
      empty={{
        icon: Flame,
        title: t(heatNo ? 'flow.query.noHeat' : 'flow.query.askHeat'),
        text: t('flow.query.askHeatHint'),
      }}
    />
  );
}

function CutCard({ cut }: { cut: CutReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [limit, setLimit] = useState(FIRST_PARTS);
  const good = cut.lines.filter(line => line.doneQty > 0);
  const shown = new Map(good.slice(0, limit).map(line => [line.partId, line.doneQty]));
  const partIds = [...shown.keys()];
  const parts = useSource(recordsSource('parts', partIds), { keepPrevious: true });

  return (
    <Card title={cut.jobNo} aside={formatDate(cut.endedAt)}>
      <Text quiet>{t('flow.query.plate', { heatNo: cut.heatNo, plateId: cut.plateId })}</Text>
      <Loaded from={parts}>
        {records => (
          <Rows>
            {partIds
              .flatMap(id => records.filter(part => part.id === id))
              .map(part => (
                <Row
                  key={part.id}
                  title={partLabel(part, t)}
                  detail={t('common.pieces', { count: shown.get(part.id) })}
                  onPress={() => navigation.navigate('Part', { partId: part.id })}
                />
              ))}
          </Rows>
        )}
      </Loaded>
      {good.length > limit && (
        <Button
          compact
          variant="secondary"
          label={t('flow.query.moreParts')}
          onPress={() => setLimit(2 * limit)}
        />
      )}
    </Card>
  );
}
