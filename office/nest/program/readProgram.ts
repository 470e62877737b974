import { pathLength } from '@core/drawing/paths';
import { decodeText, InputError } from '../../csv';
import { boundsOf, isClosed, type Contour } from '../geometry/contours';
import type { Nest, Units } from '../nest';
import { describeOpenPaths } from '../openLines';
import { findPieces } from '../pieces';
import { Control } from './control';
import { DIALECTS, likelyDialect, type DialectName } from './dialects';
import { Flow } from './flow';
import { findOutlines } from './outlines';
import { parsePartName, readRemarks, type Remarks } from './remarks';
import { Undrawable } from './Undrawable';

/** In mm. An open line that is longer is more than a lead-in. */
const LONGEST_LEAD = 30;

export interface ProgramOptions {
  dialect?: DialectName;
  /** M codes, in place of the dialect's own. */
  torch?: { on: number; off: number };
  /** Holds until the program states its unit. */
  units?: Units;
}

export interface ProgramNest extends Nest {
  remarks: Remarks;
  compensatesKerf: boolean;
  /** The outlines and holes that close without a neighbour's edge. */
  separateLoops: Contour[];
}

const TRUNCATED_MESSAGE = 'the program stops in the middle of a cut, so the file is cut short.';

/** Runs `text` on `control`, and returns its distinct comments. An `InputError` names its line. */
function runProgram(text: string, control: Control): string[] {
  const flow = new Flow(text.trimEnd());
  const allComments = new Set<string>();
  try {
    for (const { words, comments } of flow.blocks()) {
      for (const comment of comments) {
        allComments.add(comment);
        control.head.partName = parsePartName(comment) ?? control.head.partName;
      }
      control.executeBlock(words);
      if (control.hasEnded) break;
    }
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    // As an `Undrawable`, a truncated program would be accepted together with a drawing.
    if (flow.isAtLastLine && control.head.tool) {
      throw new InputError(`Line ${flow.line}: ${TRUNCATED_MESSAGE}`);
    }
    error.message = `Line ${flow.line}: ${error.message}`;
    throw error;
  }
  control.hasEnded ||= text.trimEnd().endsWith('%');
  if (control.head.isCutting && !control.hasEnded) {
    throw new InputError(`Line ${flow.line}: ${TRUNCATED_MESSAGE}`);
  }
  control.head.switchOff();
  return [...allComments];
}

function nothingCut(text: string, { dialect, torch }: ProgramOptions): InputError {
  const codes = torch ? `M${torch.on}/M${torch.off}` : `the ${dialect ?? 'iso'} dialect`;
  const likely = likelyDialect(text);
  const problem = `The program cuts nothing with the torch codes of ${codes}.`;
  // With a dialect at hand that can check it, the program is not let through unchecked.
  return likely && likely !== (dialect ?? 'iso')
    ? new InputError(`${problem} It looks like --dialect ${likely}.`)
    : new Undrawable(`${problem} Name its own with --dialect or --torch.`);
}

export function readProgram(bytes: Uint8Array, options: ProgramOptions): ProgramNest {
  const { torch, units } = options;
  const control = new Control({
    ...DIALECTS[options.dialect ?? 'iso'],
    ...(torch && { torchOn: [torch.on], torchOff: [torch.off] }),
    ...(units && { units }),
  });
  const text = decodeText(bytes);
  const comments = runProgram(text, control);
  const { torch: cuts, marker: marks } = control.head.paths;
  if (cuts.length + marks.length === 0) throw nothingCut(text, options);

  const { whole, tabbed, all } = findOutlines(cuts);
  const { pieces, strays: open, warnings } = findPieces(all);
  const strays = open.filter(stray => pathLength(stray) > LONGEST_LEAD);
  if (!control.hasEnded) warnings.push('The program has no M2 or M30. Is the file whole?');
  if (cuts.length === 0) warnings.push('The program only marks, and cuts nothing.');
  if (all.filter(isClosed).length > whole.length) {
    warnings.push(
      'Some outlines were closed across tabs or shared cuts. Check the count of pieces.',
    );
  }
  return {
    pieces,
    plates: [],
    marks,
    bends: [],
    strays,
    cuts,
    bounds: boundsOf(cuts.length > 0 ? cuts : marks),
    warnings: [...describeOpenPaths(strays), ...warnings],
    mmPerUnit: control.mmPerUnit,
    remarks: readRemarks(comments, control.mmPerUnit),
    compensatesKerf: control.compensatesKerf,
    separateLoops: [...whole, ...tabbed],
  };
}
