import { useTranslation } from 'react-i18next';
import type { NestingPart, Part } from '@core/jobs/records';
import { Figures, Swatch, Text } from '@/components/common';
import { dotted, partFigures } from '@/utils';
import type { Selection } from '../focus';
import { Pager, Panel } from './Panel';

/** A line of the drawing's part list. A part's own drawing has one line, with no quantities. */
export interface PartLine extends Partial<Pick<NestingPart, 'plannedQty' | 'cutQty'>> {
  part: Part;
}

const FIGURES = ['perimeter', 'area', 'netWeight'] as const;

interface Props {
  selection: Selection;
  lines: PartLine[];
  onSelect(selection: Selection): void;
}

export function PartPanel({ selection, lines, onSelect }: Props) {
  const { t } = useTranslation();
  const { pieces, pieceIndex } = selection;
  const pager = pieces.length > 1 && (
    <Pager
      of="piece"
      at={pieceIndex + 1}
      count={pieces.length}
      onChange={next => onSelect({ ...selection, pieceIndex: next - 1 })}
    />
  );
  if (selection.part === null) {
    return (
      <Panel wrap title={t('drawing.unnumbered.title')} trailing={pager}>
        <Text quiet>{t('drawing.unnumbered.text')}</Text>
      </Panel>
    );
  }

  const { part, plannedQty, cutQty } = lines[selection.part];
  const figures = partFigures(part);
  return (
    <Panel
      wrap
      title={part.partNo}
      detail={dotted(
        plannedQty !== undefined && t('common.pieces', { count: plannedQty }),
        Boolean(cutQty) && t('drawing.cutSoFar', { cutQty }),
        pieces.length === 0 && t('drawing.notLocated'),
      )}
      leading={<Swatch order={selection.part} />}
      trailing={pager}
    >
      <Figures
        figures={FIGURES.map(figure => ({ label: t(`common.${figure}`), value: figures[figure] }))}
      />
    </Panel>
  );
}
