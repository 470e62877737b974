import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PartName } from '@core/flow/records';
import { heldAt, nameOf, whyNotIssue } from '@core/flow/stock';
import { newId } from '@/lib';
import { heldStockQuery } from '@/services/flowSources';
import { jobLinesSource } from '@/services/jobSources';
import { recordsSource } from '@/services/records';
import { useCall } from './useCall';
import { useLeaveGuard } from './useLeaveGuard';
import { usePaged, type Paged } from './usePaged';
import { useRecord, useSource, type Loadable } from './useSource';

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

/** The slip that is being made out at a station. Once it is issued, it opens in place of the form. */
export function useIssue(fromStationId: string, search: string, jobId: string | undefined) {
  const navigation = useNavigation();
  const offer = useOffer(fromStationId, search, jobId);
  const [id] = useState(newId);
  const [edited, setEdited] = useState<Record<string, IssueLine>>({});
  const [toStationId, setToStationId] = useState<string | null>(null);
  const call = useCall('issueParts');
  const leave = useLeaveGuard(Object.values(edited).some(line => line.qty > 0));

  // A chosen part stays in sight when a search hides it, or when a colleague issues its last piece.
  const listed =
    offer.data?.map(line => ({ ...line, qty: edited[line.id]?.qty ?? line.qty })) ?? [];
  const unlisted = Object.values(edited).filter(
    line => line.qty > 0 && !listed.some(other => other.id === line.id),
  );
  const lines = [...listed, ...unlisted];
  const chosen = lines.filter(line => line.qty > 0);

  // The slip itself tells that the call was taken, even when its reply is lost.
  const slip = useRecord('transferSlips', call.isIdle ? null : id);
  const issued = call.isSuccess || Boolean(slip.data);
  const openSlip = useEffectEvent(() =>
    leave(() => navigation.dispatch(StackActions.replace('Slip', { slipId: id }))),
  );
  useEffect(() => {
    if (issued) openSlip();
  }, [issued]);

  return {
    lines: { ...offer, data: offer.data && lines },
    setQty: (line: IssueLine, qty: number) => setEdited({ ...edited, [line.id]: { ...line, qty } }),
    pieces: chosen.reduce((sum, line) => sum + line.qty, 0),
    obstacle: chosen.map(line => whyNotIssue(line.partNo, line.held, line.qty)).find(Boolean),
    toStationId,
    setToStationId,
    submit: (to: string) => call.mutate({ id, fromStationId, toStationId: to, lines: chosen }),
    submitting: call.isPending,
    error: call.error,
  };
}

export type Issue = ReturnType<typeof useIssue>;
