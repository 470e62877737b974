import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import Coins from 'lucide-react-native/icons/coins';
import Factory from 'lucide-react-native/icons/factory';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Milestone from 'lucide-react-native/icons/milestone';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { FigureLabel } from '@core/reports/figures';
import type { ReportType } from '@core/reports/records';
import type { ReportTab } from '@core/reports/results';

interface Definition {
  icon: LucideIcon;
  tabs: ReportTab[];
  /** With these, a project's card opens a detail view. */
  detailTabs?: ReportTab[];
  /** The tab whose rows come a page at a time. */
  paged?: ReportTab;
  /** The percentages that a card shows as bars. */
  bars?: FigureLabel[];
}

export const REPORTS: Record<ReportType, Definition> = {
  material: { icon: Layers, tabs: ['material', 'plate'], paged: 'plate', bars: ['utilisation'] },
  production: { icon: Factory, tabs: ['day', 'machine', 'scrapReason'], bars: ['scrapShare'] },
  output: { icon: TrendingUp, tabs: ['project', 'subcontractor'] },
  cost: { icon: Coins, tabs: ['project'], bars: ['used'] },
  budget: { icon: Wallet, tabs: ['project', 'category'], bars: ['used'] },
  financial: { icon: Landmark, tabs: ['project', 'month'] },
  finishedGoods: { icon: Boxes, tabs: ['project'], detailTabs: ['store', 'part'], paged: 'part' },
  progress: { icon: Milestone, tabs: ['project'], bars: ['cutShare', 'finishedShare'] },
  workforce: { icon: Users, tabs: ['employee'], paged: 'employee' },
};
