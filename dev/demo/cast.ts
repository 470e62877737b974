// Plain data with no Node import: the panel beside the phone frame reads it too.

export const PASSWORD = 'torchside';

export const addressOf = (mailbox: string) => `${mailbox}@torchside.test`;

const login = (mailbox: string) => ({ email: addressOf(mailbox), password: PASSWORD });

export const LOGINS = [
  { role: 'Operator', name: 'Marek Novak', ...login('operator') },
  { role: 'Receiver', name: 'Rosa Lindqvist', ...login('receiver') },
  { role: 'Storekeeper', name: 'Kofi Mensah', ...login('storekeeper') },
  { role: 'Inspector', name: 'Inês Duarte', ...login('inspector') },
  { role: 'Supervisor', name: 'Helen Zhou', ...login('supervisor') },
  { role: 'Every role', name: 'Daniel Okafor', ...login('foreman') },
  { role: 'Disabled', name: 'Tom Becker', ...login('disabled') },
];

export const GATEWAYS = [
  { workshop: 'W1', login: login('gateway.w1'), machineCodes: ['PL-1', 'PL-2', 'FL-1', 'LS-1'] },
  { workshop: 'W2', login: login('gateway.w2'), machineCodes: ['PL-3', 'FL-2'] },
];

/** The plates suit the first job, N-0412: S355J2, 10 mm. */
export const LABELS = [
  { title: 'Plate id only', text: 'PL-240871' },
  {
    title: 'English fields',
    text: 'Plate ID: PL-240872\nHeat No: 0731842\nGrade: S355J2\nThickness: 10 mm',
  },
  { title: 'Chinese fields', text: '钢板号：PL-240873\n炉号：26B07415\n牌号：S355J2\n厚度：10' },
  {
    title: 'JSON',
    text: '{"plateId":"PL-240874","heatNo":"0731907","grade":"S355J2","thickness":10}',
  },
  { title: 'GS1 batch and serial', text: '(01)09506000134352(10)0732011(21)PL-240875' },
  {
    title: 'Wrong grade',
    text: 'Plate ID: PL-239106\nHeat No: 0698230\nGrade: S235JR\nThickness: 10 mm',
  },
  { title: 'Web address', text: 'https://mill.example/certificates/88213' },
  { title: 'Job number', text: 'N-0412' },
  { title: 'Slip for welding', text: 'TS-0026' },
];
