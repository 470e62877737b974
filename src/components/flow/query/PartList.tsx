import { useNavigation } from '@react-navigation/native';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Part } from '@core/jobs/records';
import { PagedList, Stack, Text } from '@/components/common';
import { usePaged } from '@/hooks';
import { partsQuery } from '@/services/flowSources';
import { dotted, formatMm, partFigures } from '@/utils';
import { PartCard } from '../PartCard';
import { usePartSearch } from '../usePartSearch';

/** The company's parts, or one project's. */
export function PartList({ header, projectId }: { header: ReactNode; projectId?: string }) {
  const { t } = useTranslation();
  const search = usePartSearch();
  const none = { icon: Shapes, title: t('flow.query.noParts'), text: t('flow.query.noPartsHint') };
  return (
    <PagedList
      from={usePaged(partsQuery(search.sought, projectId))}
      header={
        <>
          {header}
          {search.field}
        </>
      }
      renderItem={part => <FoundPart part={part} />}
      empty={search.noMatch ?? none}
    />
  );
}

function FoundPart({ part }: { part: Part }) {
  const navigation = useNavigation();
  return (
    <PartCard part={part} onPress={() => navigation.navigate('Part', { partId: part.id })}>
      <Stack gap="xs">
        <Text variant="strong">{dotted(part.material, formatMm(part.thickness))}</Text>
        <Text quiet>{dotted(...Object.values(partFigures(part)))}</Text>
      </Stack>
    </PartCard>
  );
}
