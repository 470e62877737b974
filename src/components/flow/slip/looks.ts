import Ban from 'lucide-react-native/icons/ban';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { SlipStatus } from '@core/flow/records';
import type { TagLook } from '@/components/common';

export const SLIP_LOOKS: Record<SlipStatus, TagLook> = {
  issued: { tone: 'info', icon: Truck },
  received: { tone: 'good', icon: PackageCheck },
  partially_received: { tone: 'warning', icon: PackageMinus },
  rejected: { tone: 'danger', icon: Ban },
  withdrawn: { tone: 'neutral', icon: Undo2 },
};
