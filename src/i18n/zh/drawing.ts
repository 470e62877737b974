import type { drawing as english } from '../en/drawing';

export const drawing: typeof english = {
  title: '图纸',
  of: '{{name}} 的图纸',
  open: '全屏查看图纸',
  tools: { fit: '全图', turn: '旋转', layers: '图层', cutPath: '切割路径', measure: '测量' },
  place: '{{at}} / {{all}}',
  previous: { piece: '上一件', cut: '上一段' },
  next: { piece: '下一件', cut: '下一段' },
  cutSoFar: '已切 {{cutQty}}',
  notLocated: '无法在图上定位',
  unnumbered: {
    title: '无零件号',
    text: '套料图未标明这是哪个零件，请询问办公室。',
  },
  find: {
    title: '查找零件',
    partNo: '零件号',
    none: '这张板上没有该零件',
    hint: '可只输入零件号中的几个字符。',
  },
  layers: {
    labels: '零件号',
    marks: '划线',
    bends: '折弯线',
    noLines: '此图没有划线和折弯线。',
  },
  cutLength: '切割长度',
  pierces: '穿孔数',
  cutOrder: '切割顺序',
  measure: {
    first: '点选角点、圆心或边线。',
    second: '起点为{{from}}，请点选终点。',
    done: '从{{from}}到{{to}}',
    undo: '撤销上一个点',
    distance: '距离',
    alongX: 'X 向',
    alongY: 'Y 向',
  },
  snaps: {
    corner: '角点',
    centre: '圆心',
    circle: '圆心（Ø{{diameter}}）',
    edge: '边线',
    free: '任意点',
  },
  trouble: {
    title: '无法显示图纸',
    damaged: '图纸已损坏，或需要更新 Torchside。重试会重新下载。',
    missing: '服务器上没有这张图纸。如重试无效，请告知办公室。',
  },
};
