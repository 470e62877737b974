import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Neutral from 'lucide-react-native/icons/face-neutral';
import Sad from 'lucide-react-native/icons/face-slightly-frowning';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import type { Figure, FigureLabel } from '@core/reports/figures';
import type { Currency, ReportRow, RowStatus } from '@core/reports/results';
import { colors, size, type Tone } from '@/constants';
import { dotted, formatDay } from '@/utils';
import { Card, Inline, Progress, Stack, Tag, Text, type TagLook } from '../common';
import { rowTitle, shownFigure } from './words';

export const STATUS_LOOKS: Record<RowStatus, TagLook> = {
  onBudget: { tone: 'good', icon: Smile },
  watch: { tone: 'warning', icon: Neutral },
  overBudget: { tone: 'danger', icon: Sad },
  noBudget: { tone: 'neutral', icon: Neutral },
  underWay: { tone: 'info', icon: CircleDashed },
  overdue: { tone: 'danger', icon: ClockAlert },
  finished: { tone: 'good', icon: CircleCheck },
  onDuty: { tone: 'good', icon: CircleCheck },
  offDuty: { tone: 'neutral', icon: Moon },
  left: { tone: 'neutral', icon: LogOut },
};

function barTone({ label, value }: Figure): Tone {
  if (label !== 'used' || value === null) return 'info';
  if (value > 100) return 'danger';
  return value > 90 ? 'warning' : 'good';
}

const FigureLine = ({ label, value, color }: ReturnType<typeof shownFigure>) => (
  <Inline spread wrap accessible role="group" aria-label={`${label}: ${value}`}>
    <Text quiet>{label}</Text>
    <Text variant="strong" color={color}>
      {value}
    </Text>
  </Inline>
);

function FigureBar({ figure }: { figure: Figure }) {
  const shown = shownFigure(figure);
  if (figure.value === null) return null;
  return (
    <Stack gap="xs">
      <FigureLine {...shown} />
      <Progress label={shown.label} share={figure.value / 100} tone={barTone(figure)} />
    </Stack>
  );
}

interface Props {
  row: ReportRow;
  currency: Currency | undefined;
  bars?: FigureLabel[];
  onPress?(): void;
}

export function ReportCard({ row, currency, bars = [], onPress }: Props) {
  const { t } = useTranslation();
  const { status, date, details = [] } = row;
  const facts = dotted(
    ...details,
    date && t(`reports.dates.${date.label}`, { day: formatDay(date.day) }),
  );
  const tag = status && <Tag {...STATUS_LOOKS[status]} label={t(`reports.statuses.${status}`)} />;
  return (
    <Card
      title={rowTitle(row)}
      aside={onPress ? <ChevronRight size={size.icon} color={colors.quiet} /> : tag}
      onPress={onPress}
    >
      <Stack gap="xs">
        {facts ? <Text quiet>{facts}</Text> : null}
        {row.figures.map(figure =>
          bars.includes(figure.label) ? (
            <FigureBar key={figure.label} figure={figure} />
          ) : (
            <FigureLine key={figure.label} {...shownFigure(figure, currency)} />
          ),
        )}
      </Stack>
    </Card>
  );
}
