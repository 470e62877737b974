export { LabelNotUnderstood, LabelSays } from './LabelNotices';
export { PlateSummary } from './PlateSummary';
export { buildWarningQuestion } from './plateTexts';
export { StandingEntry } from './StandingEntry';
export { ThicknessGauge } from './ThicknessGauge';
export { transferEntries } from './transferEntries';
