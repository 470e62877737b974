import type { Drawing } from '@core/drawing/types';
import type { Viewer } from '../useViewer';
import { CutPathPanel } from './CutPathPanel';
import { LayersPanel } from './LayersPanel';
import { MeasurePanel } from './MeasurePanel';
import { PartPanel, type PartLine } from './PartPanel';

interface Props {
  drawing: Drawing;
  lines: PartLine[];
  viewer: Viewer;
}

/** The card of whatever the user is looking into. */
export function FocusPanel({ drawing, lines, viewer }: Props) {
  const { focus, setFocus, layers, setLayers } = viewer;
  switch (focus?.tool) {
    case 'part':
      return <PartPanel selection={focus} lines={lines} onSelect={setFocus} />;
    case 'layers':
      return <LayersPanel drawing={drawing} layers={layers} onChange={setLayers} />;
    case 'cutPath':
      return (
        <CutPathPanel
          drawing={drawing}
          step={focus.step}
          onStep={step => setFocus({ ...focus, step })}
        />
      );
    case 'measure':
      return <MeasurePanel ends={focus.ends} onChange={ends => setFocus({ ...focus, ends })} />;
    default:
      return null;
  }
}
