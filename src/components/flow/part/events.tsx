import type { TFunction } from 'i18next';
import Flame from 'lucide-react-native/icons/flame';
import Hammer from 'lucide-react-native/icons/hammer';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { CutReport } from '@core/cutting/records';
import type { TransferSlip } from '@core/flow/records';
import { slipCounts } from '@core/flow/rules';
import type { Instant } from '@core/shop/time';
import { Inline, type TimelineEntry } from '@/components/common';
import { SyncTag } from '@/components/offline/SyncTag';
import type { StepWork } from '@/hooks/useStepWork';
import { dotted } from '@/utils';
import { describeVerdicts } from '../describeFlowWork';
import { describeOutcome } from '../slip/describeOutcome';
import { SLIP_LOOKS } from '../slip/looks';
import { InspectionPhoto } from '../work/Photo';

type PartEvent = TimelineEntry & { at: Instant };

export function cutEvents(cut: CutReport, partId: string, t: TFunction): PartEvent[] {
  const { doneQty = 0, scrapQty = 0 } = cut.lines.find(line => line.partId === partId) ?? {};
  const { id, heatNo, plateId, reversal } = cut;
  const counts = dotted(
    t('common.pieces', { count: doneQty }),
    scrapQty > 0 && t('flow.work.scrapQty', { count: scrapQty }),
    cut.machineCode,
    cut.reportedByName,
  );
  const reported: PartEvent = {
    key: id,
    at: cut.endedAt,
    tone: 'danger',
    icon: Flame,
    title: t('flow.history.cut', { jobNo: cut.jobNo }),
    detail: `${counts}\n${t('flow.query.plate', { heatNo, plateId })}`,
  };
  if (!reversal) return [reported];

  const reversed: PartEvent = {
    key: `${id} reversed`,
    at: reversal.at,
    tone: 'neutral',
    icon: Undo2,
    title: t('flow.history.reversed'),
    detail: dotted(
      t('common.pieces', { count: doneQty }),
      cut.jobNo,
      reversal.reason,
      reversal.byName,
    ),
  };
  return [reported, reversed];
}

export function slipEvents(whole: TransferSlip, partId: string, t: TFunction): PartEvent[] {
  const slip = { ...whole, lines: whole.lines.filter(line => line.partId === partId) };
  const { id, slipNo, status, toStationName: station } = slip;
  const issued: PartEvent = {
    key: id,
    at: slip.issuedAt,
    ...SLIP_LOOKS.issued,
    title: t('flow.history.issuedTo', { station }),
    detail: dotted(
      slipNo,
      t('common.pieces', { count: slipCounts(slip).issued }),
      slip.issuedByName,
    ),
  };
  if (slip.settledAt === null) return [issued];

  const settled: PartEvent = {
    key: `${id} settled`,
    at: slip.settledAt,
    ...SLIP_LOOKS[status],
    title: t(`flow.slip.outcome.${status}`, { station }),
    detail: dotted(slipNo, describeOutcome(slip, t)),
  };
  return [issued, settled];
}

export function buildStepEvent(work: StepWork, t: TFunction): PartEvent {
  const { id: key, at, by, input, unsentItem } = work;
  const syncTag = unsentItem && (
    <Inline>
      <SyncTag items={[unsentItem]} />
    </Inline>
  );
  if ('qty' in input) {
    const detail = dotted(t('common.pieces', { count: input.qty }), by);
    return { key, at, tone: 'violet', icon: Hammer, title: input.step, detail, extra: syncTag };
  }

  const allPassed = input.reworkQty + input.scrapQty === 0;
  const photoKey = 'photoKey' in input ? input.photoKey : null;
  return {
    key,
    at,
    ...(allPassed ? { tone: 'good', icon: ShieldCheck } : { tone: 'warning', icon: ShieldAlert }),
    title: t('flow.history.inspected', { step: input.step }),
    detail: dotted(describeVerdicts(input, t), input.note, by),
    extra: (
      <>
        {syncTag}
        {photoKey || unsentItem?.hasPhoto ? <InspectionPhoto id={key} photoKey={photoKey} /> : null}
      </>
    ),
  };
}
