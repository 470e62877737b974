import type { MachineType } from '@core/dispatch/records';
import { layOut } from './layout';
import { basePlate, bracket, flange, gusset, link, lug, splice, stiffener } from './profiles';
import { sampleNest, type SampleNest } from './sampleNest';

/** A part is nested on one kind of stock only, so its number always means the same thing. */
const PARTS = {
  'FL-201': flange(720, 440, 12, 33),
  'GP-042': gusset(420, 470, 45),
  'LG-077': lug(240, 150, 56),
  'BP-118': basePlate(280, 280, 26),
  'ST-015': stiffener(190, 90, 20),
  'SP-064': splice(520, 230, 8, 26),
  'WS-009': flange(84, 34, 0),

  'BR-310': bracket(340, 190, 14),
  'CV-322': basePlate(640, 480, 18),
  'RG-305': flange(470, 340, 16, 12),
  'TB-331': link(110, 50, 14),
  'CP-340': bracket(200, 104, 10),

  'BP-501': basePlate(900, 650, 52),
  'LG-520': lug(560, 330, 130),
  'FL-540': flange(970, 620, 20, 42),
  'PW-515': flange(190, 72, 0),
  'AP-526': basePlate(380, 310, 36),

  'WB-610': stiffener(1180, 480, 50),
  'GP-624': gusset(640, 480, 50),
  'SP-632': splice(700, 300, 12, 26),
  'ST-645': stiffener(370, 150, 30),
  'LK-650': link(200, 84, 32),

  'FL-710': flange(590, 400, 16, 22),
  'FL-722': flange(250, 140, 8, 18),
  'SD-731': lug(330, 170, 64),
  'HB-744': bracket(230, 110, 12),
  'WS-750': flange(70, 26, 0),

  'LK-810': link(820, 250, 110),
  'CH-822': lug(620, 420, 150),
  'BS-835': flange(310, 130, 0),
  'RB-840': gusset(290, 230, 30),
  'KP-852': splice(210, 110, 4, 18),
};

type Stock = [material: string, thickness: number, machineType: MachineType];
type Wanted = Partial<Record<keyof typeof PARTS, number>>;

const PLATE_10: Stock = ['S355J2', 10, 'plasma'];
const SHEET_4: Stock = ['S235JR', 4, 'laser'];
const PLATE_40: Stock = ['Q355B', 40, 'flame'];
const PLATE_16: Stock = ['S355J2', 16, 'plasma'];
const STAINLESS_6: Stock = ['304L', 6, 'laser'];
const PLATE_25: Stock = ['S690QL', 25, 'flame'];

const FILL = Infinity;

const PLANS: [Stock, length: number, width: number, Wanted][] = [
  [
    PLATE_10,
    3000,
    1500,
    { 'FL-201': 4, 'GP-042': 6, 'LG-077': 14, 'BP-118': FILL, 'ST-015': FILL },
  ],
  [SHEET_4, 3000, 1500, { 'CV-322': 3, 'RG-305': 6, 'BR-310': 21, 'CP-340': FILL, 'TB-331': FILL }],
  [
    PLATE_40,
    6000,
    2000,
    { 'BP-501': 6, 'FL-540': 4, 'LG-520': 12, 'AP-526': FILL, 'PW-515': FILL },
  ],
  [
    PLATE_16,
    6000,
    2000,
    { 'WB-610': 8, 'GP-624': 16, 'SP-632': 12, 'ST-645': FILL, 'LK-650': FILL },
  ],
  [
    STAINLESS_6,
    2500,
    1250,
    { 'FL-710': 4, 'SD-731': 10, 'FL-722': FILL, 'HB-744': FILL, 'WS-750': FILL },
  ],
  [PLATE_25, 4000, 2000, { 'LK-810': 7, 'CH-822': 8, 'BS-835': 12, 'RB-840': 30, 'KP-852': FILL }],
  [
    PLATE_10,
    3000,
    1500,
    { 'SP-064': 12, 'GP-042': 12, 'BP-118': 10, 'ST-015': FILL, 'WS-009': FILL },
  ],
  [SHEET_4, 2500, 1250, { 'BR-310': 24, 'RG-305': 2, 'CP-340': FILL, 'TB-331': FILL }],
  [PLATE_40, 4000, 2000, { 'FL-540': 6, 'LG-520': 6, 'AP-526': FILL, 'PW-515': FILL }],
  [PLATE_16, 12000, 2500, { 'WB-610': 25, 'GP-624': 40, 'SP-632': 24, 'ST-645': FILL }],
  [STAINLESS_6, 3000, 1500, { 'SD-731': 24, 'FL-710': 2, 'FL-722': 15, 'HB-744': FILL }],
  [
    PLATE_10,
    6000,
    1500,
    { 'GP-042': 18, 'FL-201': 6, 'SP-064': 12, 'LG-077': 28, 'BP-118': FILL, 'ST-015': FILL },
  ],
];

/** A dozen well-filled plates, N-0412 to N-0423. */
export const demoNests = (): SampleNest[] =>
  PLANS.map(([[material, thickness, machineType], length, width, wanted], at) => {
    const orders = Object.entries(wanted).map(([partNo, most]) => ({
      partNo,
      most,
      profile: PARTS[partNo as keyof Wanted],
    }));
    const dialect = machineType === 'flame' ? 'eia' : 'iso';
    return sampleNest(
      { jobNo: `N-0${412 + at}`, material, thickness, machineType, dialect },
      layOut({ length, width }, orders),
    );
  });
