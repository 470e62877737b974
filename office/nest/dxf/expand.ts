import type { Entity, Insert, Parsed } from 'dxf';
import type { Vertex } from '@core/drawing/types';
import { InputError, quoted } from '../../csv';
import type { Contour } from '../geometry/contours';
import { tidy } from '../geometry/curves';
import { FARTHEST_MM, MOST_VERTICES } from '../nest';
import type { Label } from '../pieces';
import { entityLabel } from './entityLabel';
import { getEntityPath } from './entityPath';
import { roleOf, type Role } from './layers';
import { compose, inOwnPlane, moving, scaling, turning, type Transform } from './transform';

const DEEPEST_BLOCK = 16;
/** Names that CAD makes up, which are nobody's part number. */
const MADE_UP_NAME = /^(\*|A\$C|(block|group|sketch|(shape2d)?view)[ _-]?\d*$|SW_|SE$)/i;

export type Sketch = Record<Role, Contour[]> & { labels: Label[] };

/** What the entities of a block take from the insert that places them. */
interface Context {
  transform: Transform;
  layer: string;
  depth: number;
  name?: string;
}

const isSound = ({ x, y, bulge }: Vertex) =>
  Math.abs(x) + Math.abs(y) + Math.abs(bulge) < FARTHEST_MM;

/** Every curve and text of the model space, in millimetres, with all blocks put in place. */
export function expand({ entities, blocks, tables }: Parsed, mmPerUnit: number): Sketch {
  const sketch: Sketch = { cut: [], mark: [], bend: [], plate: [], guide: [], labels: [] };
  const blocksByName = new Map(blocks.map(block => [block.name?.toUpperCase(), block]));
  const roles = new Map<string, Role>();
  let allowance = MOST_VERTICES;

  function spend(amount: number): void {
    allowance -= amount;
    if (allowance >= 0) return;
    throw new InputError(`With its blocks and curves it has more than ${MOST_VERTICES} points.`);
  }

  function draw(entity: Entity, context: Context): void {
    spend(1);
    if (entity.paperSpace || entity.visible === false) return;
    const layer = entity.layer && entity.layer !== '0' ? entity.layer : context.layer;
    if (entity.type === 'INSERT') return drawBlock(entity, { ...context, layer });

    const label = entityLabel(entity, context.transform);
    if (label) {
      spend(label.lines.length);
      sketch.labels.push(label);
    }
    const path = getEntityPath(entity, context.transform);
    if (!path) return;
    if (!path.vertices.every(isSound)) {
      throw new InputError(`A ${entity.type} on layer ${quoted(layer)} has a damaged number.`);
    }
    spend(path.vertices.length - 1);

    const style = `${layer}\n${entity.lineTypeName}`;
    const role = roles.get(style) ?? roleOf(layer, tables.layers[layer], entity.lineTypeName);
    roles.set(style, role);
    const { vertices, closed } = tidy(path);
    if (vertices.length > 1) sketch[role].push({ vertices, closed, name: context.name });
  }

  function drawBlock(insert: Insert, outer: Context): void {
    const { block: name = '', x = 0, y = 0, columnSpacing = 0, rowSpacing = 0 } = insert;
    const block = blocksByName.get(name.toUpperCase());
    if (!block?.entities) throw new InputError(`The block ${quoted(name)} is used, but missing.`);
    if (outer.depth === DEEPEST_BLOCK) {
      throw new InputError(
        `The block ${quoted(name)} holds itself, or lies more than ${DEEPEST_BLOCK} blocks deep.`,
      );
    }
    const grid = compose(
      inOwnPlane(outer.transform, insert),
      moving(x, y),
      turning(insert.rotation ?? 0),
    );
    const sized = compose(
      scaling(insert.scaleX ?? 1, insert.scaleY ?? 1),
      moving(-(block.x ?? 0), -(block.y ?? 0)),
    );
    for (let row = 0; row < (insert.rowCount || 1); row++) {
      for (let column = 0; column < (insert.columnCount || 1); column++) {
        spend(1);
        const context = {
          transform: compose(grid, moving(column * columnSpacing, row * rowSpacing), sized),
          layer: outer.layer,
          depth: outer.depth + 1,
          name: MADE_UP_NAME.test(name) ? outer.name : name,
        };
        for (const entity of block.entities) draw(entity, context);
      }
      spend(1);
    }
  }

  const modelSpace = { transform: scaling(mmPerUnit), layer: '0', depth: 0 };
  for (const entity of entities) draw(entity, modelSpace);
  return sketch;
}
