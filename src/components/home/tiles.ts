import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hammer from 'lucide-react-native/icons/hammer';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import { hasRole } from '@core/shop/access';
import type { StaffRole, User } from '@core/shop/records';
import type { Tone } from '@/constants';
import type { Routes } from '@/navigation';

interface Tile {
  name: string;
  route: keyof Routes;
  icon: LucideIcon;
  tone: Tone;
  /** Absent from a tile that everyone has. */
  roles?: readonly StaffRole[];
}

export const COUNT_TILES = [
  {
    name: 'jobs',
    route: 'Jobs',
    icon: LayoutDashboard,
    tone: 'danger',
    roles: ['operator', 'supervisor'],
  },
  {
    name: 'partIssue',
    route: 'PartIssue',
    icon: PackageOpen,
    tone: 'info',
    roles: ['operator', 'receiver'],
  },
  {
    name: 'partReceipt',
    route: 'PartReceipt',
    icon: PackageCheck,
    tone: 'good',
    roles: ['receiver'],
  },
  { name: 'approvals', route: 'Approvals', icon: Stamp, tone: 'warning' },
] as const satisfies Tile[];

export const ICON_TILES = [
  { name: 'partQuery', route: 'PartQuery', icon: Search, tone: 'info' },
  {
    name: 'processReport',
    route: 'ProcessReport',
    icon: Hammer,
    tone: 'warning',
    roles: ['receiver'],
  },
  {
    name: 'inspection',
    route: 'Inspection',
    icon: ShieldCheck,
    tone: 'good',
    roles: ['inspector'],
  },
  { name: 'performance', route: 'Performance', icon: ChartColumn, tone: 'violet' },
] as const satisfies Tile[];

export const tilesFor = <Shown extends Tile>(user: User, tiles: readonly Shown[]) =>
  tiles.filter(({ roles }) => !roles || hasRole(user, ...roles));
