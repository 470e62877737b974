import { randomUUID } from 'node:crypto';
import type { CallInput } from '@core/calls';
import type { DemoCalendar } from './calendar';
import type { Person } from './people';
import type { Casting } from './story';

interface Request extends Pick<CallInput<'submitRequest'>, 'type' | 'lines' | 'note'> {
  /** Days from today. */
  day: number;
  from: Person;
  to: Person;
  answer?: Omit<CallInput<'decideApproval'>, 'docId'>;
}

const REQUESTS: Request[] = [
  {
    day: -17,
    from: 'operator',
    to: 'supervisor',
    type: 'scrap',
    lines: [{ item: 'Pieces of N-0401 with heavy dross', qty: 2 }],
    note: 'The nozzle was worn, and has been changed.',
    answer: { decision: 'approved' },
  },
  {
    day: -6,
    from: 'operator',
    to: 'supervisor',
    type: 'overtime',
    lines: [{ item: 'Saturday shift on FL-1', qty: 6 }],
    answer: { decision: 'rejected', comment: 'The 40 mm plate does not arrive before Monday.' },
  },
  {
    day: -3,
    from: 'priya.raman',
    to: 'foreman',
    type: 'remnant',
    lines: [{ item: '304L 6 mm, 1500 × 420', qty: 30 }],
    answer: { decision: 'approved', comment: 'Rack C, with its heat number on it.' },
  },
  {
    day: -1,
    from: 'foreman',
    to: 'supervisor',
    type: 'overtime',
    lines: [
      { item: 'Rosa Lindqvist, dairy racks', qty: 3 },
      { item: 'Andrei Popescu, dairy racks', qty: 3 },
    ],
    note: 'The racks are past their date.',
  },
  {
    day: 0,
    from: 'operator',
    to: 'supervisor',
    type: 'material_request',
    lines: [
      { item: 'S355J2 10 mm, 3000 × 1500', qty: 4 },
      { item: 'S355J2 16 mm, 12000 × 2500', qty: 1 },
    ],
    note: 'For N-0418 and N-0421.',
  },
  {
    day: 0,
    from: 'receiver',
    to: 'foreman',
    type: 'scrap',
    lines: [{ item: 'Piece of N-0407 with a porous weld', qty: 1 }],
  },
];

export async function makeRequests(as: Casting, { during }: DemoCalendar) {
  for (const { day, from, to, answer, ...request } of REQUESTS) {
    const id = randomUUID();
    const approver = as(to, during(day, 0.8));
    await as(from, during(day, 0.6)).call('submitRequest', {
      id,
      approverId: approver.user.id,
      ...request,
    });
    if (answer) await approver.call('decideApproval', { docId: id, ...answer });
  }
}
