import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { plain } from '@core/search';
import {
  Card,
  IconButton,
  Inline,
  layout,
  PagedList,
  Row,
  Rows,
  SearchField,
  Stack,
  Swatch,
} from '@/components/common';
import { colors, space } from '@/constants';
import { dotted, partFigures } from '@/utils';
import type { PartLine } from './PartPanel';

/** A list this short is quicker to tap than to search, and the keyboard would hide half of it. */
const FITS_ON_SCREEN = 7;

interface Props {
  lines: PartLine[];
  /** With the part's place in the list. */
  onPick(order: number): void;
}

function PartList({ lines, onPick, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const wanted = plain(typed);
  const found = lines
    .map((line, order) => ({ ...line, id: line.part.id, order }))
    .filter(({ part }) => plain(part.partNo).includes(wanted));

  return (
    <Stack fill style={{ paddingTop: top, paddingBottom: bottom }}>
      <Inline gap="xs" style={[layout.column, styles.search]}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onClose} />
        <Stack fill>
          <SearchField
            label={t('drawing.find.partNo')}
            value={typed}
            onChangeText={setTyped}
            autoFocus={lines.length > FITS_ON_SCREEN}
            onSubmitEditing={() => found.length === 1 && onPick(found[0].order)}
          />
        </Stack>
      </Inline>
      <PagedList
        from={{ data: found, error: null, refetch() {} }}
        empty={{ icon: SearchX, title: t('drawing.find.none'), text: t('drawing.find.hint') }}
        renderItem={({ part, plannedQty, order }) => (
          <Card onPress={() => onPick(order)}>
            <Rows>
              <Row
                leading={<Swatch order={order} />}
                title={part.partNo}
                detail={dotted(...Object.values(partFigures(part)))}
                trailing={`× ${plannedQty}`}
              />
            </Rows>
          </Card>
        )}
      />
    </Stack>
  );
}

/** The search button, and the job's part list that it opens. */
export function PartFinder({ lines, onPick }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const label = t('drawing.find.title');

  function pick(order: number) {
    close();
    onPick(order);
  }

  return (
    <>
      <IconButton icon={Search} label={label} color={colors.onDark} onPress={() => setOpen(true)} />
      {open && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={label}
          onRequestClose={close}
        >
          <StatusBar barStyle="dark-content" />
          <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <PartList lines={lines} onPick={pick} onClose={close} />
          </KeyboardAvoidingView>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  search: { paddingTop: space.sm, paddingLeft: space.xs, paddingRight: space.edge },
});
