import { edgeLength, pointAlong } from '@core/drawing/edges';
import { signedArea } from '@core/drawing/paths';
import { vertexAt, type Contour, type Edge } from './contours';
import { connect, type Joint, type Way } from './network';

/** The ways around an area, which lies to their left. */
type Face = Way[];

const startOf = (way: Way) => vertexAt(way.from, way.bulge);
const pathOf = (face: Face) => ({ vertices: face.map(startOf), closed: true });
const lengthOf = (way: Way) => edgeLength(startOf(way), way.to);

/** Headings are taken a little way out, since a lead-in leaves along the very edge that it joins. */
function sortAnticlockwise(joint: Joint): void {
  const out = joint.ways.reduce((least, way) => Math.min(least, lengthOf(way) / 2), 1);
  const heading = (way: Way) => {
    const { x, y } = pointAlong(startOf(way), way.to, out / lengthOf(way));
    return Math.atan2(y - joint.y, x - joint.x);
  };
  joint.ways.sort((a, b) => heading(a) - heading(b));
}

function walkFaces(joints: Joint[]): Map<Way, Face> {
  for (const { ways } of joints) ways.forEach((way, at) => (way.back.next = ways.at(at - 1)!));
  const faceOf = new Map<Way, Face>();
  for (const { ways } of joints) {
    for (let way of ways) {
      for (const face: Face = []; !faceOf.has(way); way = way.next) {
        faceOf.set(way, face);
        face.push(way);
      }
    }
  }
  return faceOf;
}

/** Strings ways into open contours, which end where they branch. */
function chain(ways: Set<Way>): Contour[] {
  const left = new Set(ways);
  const passesThrough = (joint: Joint) => joint.ways.length === 2;
  const chains: Contour[] = [];
  for (let way of left) {
    if (passesThrough(way.from)) continue;
    const vertices = [startOf(way)];
    while (passesThrough(way.to)) {
      way = way.next;
      vertices.push(startOf(way));
    }
    left.delete(way.back);
    chains.push({ vertices: [...vertices, vertexAt(way.to)], closed: false, name: way.line.name });
  }
  return chains;
}

/**
 * The joints among which neighbours share one line. Where each part has a whole outline of its
 * own, an even number of lines meets at every joint.
 */
function commonLineJoints(joints: Joint[]): Set<Joint> {
  const isOdd = ({ ways }: Joint) => ways.reduce((sum, way) => sum + way.line.copies, 0) % 2 === 1;
  const reached = new Set(joints.filter(isOdd));
  for (const { ways } of reached) ways.forEach(way => reached.add(way.to));
  return reached;
}

/** The enclosed faces, without the scrap between parts that touch. */
function partFaces(faceOf: Map<Way, Face>, commonLine: Set<Joint>): Face[] {
  const beyond = (way: Way) => faceOf.get(way.back)!;
  const faces = [...new Set(faceOf.values())];
  const scrap = new Set(faces.filter(face => signedArea(pathOf(face)) < 0));
  const isShared = (way: Way) => way.line.copies > 1 || commonLine.has(way.from);
  const sharing = new Set(faces.filter(face => face.some(isShared)));
  // From the outside in, a line that is drawn once leads from scrap to metal and back to scrap.
  const crossed = new Set<Face>();
  for (const gap of scrap) {
    for (const metal of gap.map(beyond)) {
      if (crossed.has(metal)) continue;
      crossed.add(metal);
      for (const next of metal.map(beyond)) if (!sharing.has(next)) scrap.add(next);
    }
  }
  return faces.filter(face => !scrap.has(face));
}

/** Of two parts that share a cut, the later one's name is on the cut that frees it. */
function nameOf(face: Face): string | undefined {
  const lines = face.map(way => way.line);
  const own = lines.filter(line => line.copies === 1).sort((a, b) => b.order - a.order);
  if (own.length > 0) return own[0].name;
  return lines.every(line => line.name === lines[0].name) ? lines[0].name : undefined;
}

/** Joins edges into a closed contour around each area, and open ones for what encloses nothing. */
export function join(edges: Edge[], reach: number): Contour[] {
  const joints = connect(edges, reach);
  joints.filter(joint => joint.ways.length > 2).forEach(sortAnticlockwise);

  let faceOf = walkFaces(joints);
  const loose = new Set([...faceOf.keys()].filter(way => faceOf.get(way) === faceOf.get(way.back)));
  const chains = chain(loose);
  if (loose.size > 0) {
    for (const joint of joints) joint.ways = joint.ways.filter(way => !loose.has(way));
    faceOf = walkFaces(joints);
  }

  const faces = partFaces(faceOf, commonLineJoints(joints));
  return [...chains, ...faces.map(face => ({ ...pathOf(face), name: nameOf(face) }))];
}
