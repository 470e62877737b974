import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PartName } from '@core/flow/records';
import { heldAt, nameOf, whyNotIssue } from '@core/flow/stock';
import { newId } from '@/lib';
import { heldStockQuery, sentSlipsQuery } from '@/services/flowSources';
import { jobLinesSource } from '@/services/jobSources';
import { recordsSource } from '@/services/records';
import { useCall } from './useCall';
import { useLeaveGuard } from './useLeaveGuard';
import { usePaged, type Paged } from './usePaged';
import { useSource, type Loadable } from './useSource';

/** A part that the station holds, and how many of its pieces are to go. Its id is the part's. */
export interface IssueLine extends PartName {
  id: string;
  held: number;
  qty: number;
}

type Offer = Loadable<IssueLine[]> & Partial<Paged<IssueLine>>;

const lineOf = (part: PartName, held: number, qty: number): IssueLine => ({
  id: part.partId,
  ...nameOf(part),
  held,
  qty,
});

/** All that the station holds; or a job's parts, each set to what that job has cut of it. */
function useOffer(stationId: string, search: string, jobId: string | undefined): Offer {
  const stock = usePaged(jobId ? null : heldStockQuery(stationId, search));
  const jobLines = useSource(jobId ? jobLinesSource(jobId) : null);
  const cutLines = jobLines.data?.filter(line => line.cutQty > 0);
  const partIds = cutLines?.map(line => line.partId);
  const totals = useSource(partIds ? recordsSource('partTotals', partIds) : null);
  if (!jobId) return { ...stock, data: stock.data?.map(part => lineOf(part, part.qty, 0)) };

  const offered = cutLines?.flatMap(({ partId, cutQty }) => {
    const total = totals.data?.find(({ id }) => id === partId);
    const held = total ? heldAt(total, stationId) : 0;
    return total && held > 0 ? lineOf(total, held, Math.min(held, cutQty)) : [];
  });
  const { error, refetch } = jobLines.data ? totals : jobLines;
  return { data: totals.data && offered, error, refetch };
}

/** Form state for a new slip. Once the slip exists, its screen replaces the form. */
export function useIssue(fromStationId: string, search: string, jobId: string | undefined) {
  const navigation = useNavigation();
  const stock = useOffer(fromStationId, search, jobId);
  const [id] = useState(newId);
  const [editedLines, setEditedLines] = useState<Record<string, IssueLine>>({});
  const [toStationId, setToStationId] = useState<string | null>(null);
  const call = useCall('issueParts');
  const leaveScreen = useLeaveGuard(Object.values(editedLines).some(line => line.qty > 0));

  // A selected line stays visible when `search` excludes it, or when its balance drops to zero.
  const listedLines =
    stock.data?.map(line => ({ ...line, qty: editedLines[line.id]?.qty ?? line.qty })) ?? [];
  const unlistedLines = Object.values(editedLines).filter(
    line => line.qty > 0 && !listedLines.some(other => other.id === line.id),
  );
  const lines = [...listedLines, ...unlistedLines];
  const selectedLines = lines.filter(line => line.qty > 0);

  // The station's slip list confirms the commit even if the response is lost. A listener on the
  // slip itself would start before the commit, and cache "not found" for the slip's screen.
  const sentSlips = usePaged(sentSlipsQuery(fromStationId)).data ?? [];
  const isIssued = call.isSuccess || sentSlips.some(slip => slip.id === id);
  const openSlip = useEffectEvent(() =>
    leaveScreen(() => navigation.dispatch(StackActions.replace('Slip', { slipId: id }))),
  );
  useEffect(() => {
    if (isIssued) openSlip();
  }, [isIssued]);

  return {
    lines: { ...stock, data: stock.data && lines },
    setQty: (line: IssueLine, qty: number) =>
      setEditedLines({ ...editedLines, [line.id]: { ...line, qty } }),
    pieceCount: selectedLines.reduce((sum, line) => sum + line.qty, 0),
    refusal: selectedLines.map(line => whyNotIssue(line.partNo, line.held, line.qty)).find(Boolean),
    toStationId,
    setToStationId,
    submitSlip: (destinationId: string) =>
      call.mutate({ id, fromStationId, toStationId: destinationId, lines: selectedLines }),
    isSubmitting: call.isPending,
    error: call.error,
  };
}

export type Issue = ReturnType<typeof useIssue>;
