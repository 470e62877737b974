import { memo, useMemo } from 'react';
import type { Point } from '@core/drawing/types';
import { colors } from '@/constants';
import { inks } from '@/constants/canvas';
import { numberPierces, pierceOf, traceSteps, type TracedStep } from '../geometry/cuts';
import { Ink } from './Canvas';
import { Caption } from './Caption';
import type { LayerProps } from './Plate';

type Props = LayerProps & { step: number };

const TRAVEL_DASHES = [4, 4];
/** With more pierces than this in view, their dots shrink so as not to cover the cuts. */
const CROWDED = 150;

/** The program up to a step, which is drawn boldest. */
export const CutPath = memo(({ drawing, lens, step }: Props) => {
  const steps = useMemo(() => traceSteps(drawing, lens), [drawing, lens]);
  const crowded = steps.filter(({ pierce }) => pierce !== '').length > CROWDED;
  const earlier = steps.slice(0, step - 1);
  const all = (kind: keyof TracedStep) => earlier.map(traced => traced[kind]).join('');
  const { travel, cut, pierce } = steps[step - 1];
  return (
    <>
      <Ink data={all('travel')} color={inks.travel} width={0.75} dashes={TRAVEL_DASHES} />
      <Ink data={all('cut')} color={inks.cut} width={crowded ? 1 : 1.5} />
      <Ink data={all('pierce')} color={inks.pierce} width={crowded ? 2 : 5} round />
      <Ink data={travel} color={colors.onDark} width={1.5} dashes={TRAVEL_DASHES} />
      <Ink data={cut} color={colors.onDark} width={2.5} round />
      <Ink data={pierce} color={colors.onDark} width={9} round />
    </>
  );
});

const above = ({ x, y }: Point) => ({ x, y: y - 15 });

export const CutNumbers = memo(({ drawing, lens, step }: Props) => {
  const pierces = useMemo(() => numberPierces(drawing, lens), [drawing, lens]);
  const torch = lens.project(pierceOf(drawing.cuts[step - 1], drawing));
  return (
    <>
      {pierces
        .filter(pierce => pierce.step < step)
        .map(pierce => (
          <Caption
            key={pierce.step}
            {...above(pierce)}
            text={String(pierce.step)}
            color={inks.pierce}
            background={colors.canvasBar}
          />
        ))}
      <Caption
        {...above(torch)}
        text={String(step)}
        color={colors.action}
        background={colors.onDark}
      />
    </>
  );
});
