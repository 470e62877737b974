/** The package ships no types. These are the parts of its result that we read. */
declare module 'dxf' {
  interface XY {
    x: number;
    y: number;
  }

  interface Common {
    layer?: string;
    lineTypeName?: string;
    visible?: boolean;
    paperSpace?: number;
    extrusionX?: number;
    extrusionY?: number;
    extrusionZ?: number;
  }

  interface Line extends Common {
    type: 'LINE';
    start: XY;
    end: XY;
  }

  /** Angles are radians. */
  interface Round extends Common, XY {
    type: 'ARC' | 'CIRCLE';
    r: number;
    startAngle?: number;
    endAngle?: number;
  }

  interface Ellipse extends Common, XY {
    type: 'ELLIPSE';
    majorX: number;
    majorY: number;
    axisRatio: number;
    startAngle?: number;
    endAngle?: number;
  }

  interface Polyline extends Common {
    type: 'LWPOLYLINE' | 'POLYLINE';
    vertices: (XY & { bulge?: number })[];
    closed?: boolean;
    polygonMesh?: boolean;
    polyfaceMesh?: boolean;
  }

  interface Spline extends Common {
    type: 'SPLINE';
    controlPoints: XY[];
    knots: number[];
    weights?: number[];
    degree: number;
    closed?: boolean;
  }

  /** Its rotation is in degrees, as is a text's. */
  interface Insert extends Common, Partial<XY> {
    type: 'INSERT';
    block?: string;
    scaleX?: number;
    scaleY?: number;
    rotation?: number;
    columnCount?: number;
    rowCount?: number;
    columnSpacing?: number;
    rowSpacing?: number;
  }

  interface Text extends Common, XY {
    type: 'TEXT';
    string?: string;
    x2?: number;
    y2?: number;
    textHeight?: number;
    rotation?: number;
    hAlign?: number;
    vAlign?: number;
  }

  interface MText extends Common, XY {
    type: 'MTEXT';
    string: string;
  }

  interface Attribute extends Common {
    type: 'ATTRIB';
    text: Text;
  }

  type Entity = Line | Round | Ellipse | Polyline | Spline | Insert | Text | MText | Attribute;

  interface Block extends Partial<XY> {
    name?: string;
    xref?: string;
    entities?: Entity[];
  }

  interface Layer {
    lineTypeName?: string;
    colorNumber?: number;
    flags?: number;
  }

  interface Parsed {
    header: { insUnits?: number };
    tables: { layers: Record<string, Layer> };
    blocks: Block[];
    entities: Entity[];
  }

  function parseString(text: string): Parsed;
  function toSVG(parsed: Parsed): string;
}
