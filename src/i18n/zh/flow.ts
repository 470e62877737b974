import type { flow as english } from '../en/flow';

export const flow: typeof english = {};

export const flowRefusals = {
  noCuttingStation: '本车间还没有切割工位，请联系办公室添加。',
  cutAlreadyIssued: '{{partNo}} 的 {{qty}} 件中只有 {{left}} 件还在切割工位。',
  cutAlreadyWorked: '{{partNo}} 的{{step}}已报工 {{reported}} 件，撤销后合格下料只剩 {{left}} 件。',
  notYourStation: '只能从自己的工位发料。',
  sameStation: '请选择零件所在工位以外的工位。',
  tooManyToIssue: '{{partNo}} 只剩 {{left}} 件可发。',
  slipForOtherStation: '{{slipNo}} 发往其他工位：{{station}}。',
  slipAlreadySigned: '{{slipNo}} 已由 {{name}} 签收。',
  slipWithdrawn: '{{slipNo}} 已由 {{name}} 撤回。',
  notYourSlip: '只有发料人 {{name}} 可以撤回 {{slipNo}}。',
  slipLinesDiffer: '请为 {{slipNo}} 上的每个零件填写数量，不要添加其他零件。',
  tooManyToAccept: '这张流转单上 {{partNo}} 只有 {{qty}} 件。',
  slipRejectNeedsReason: '请填写拒收原因。',
  unknownStep: '{{step}}不在公司的工序中。',
  tooManyForStep: '{{partNo}} 的{{step}}只剩 {{left}} 件可报工。',
  nothingInspected: '合格、返工、报废至少填写一件。',
  tooManyToInspect: '{{partNo}} 的{{step}}只剩 {{left}} 件待检。',
  inspectionScrapNeedsNote: '请在备注中说明报废原因。',
  scrapStationNeeded: '{{partNo}} 分布在多个工位，请选择报废件所在的工位。',
  tooManyToScrap: '该工位只有 {{left}} 件 {{partNo}}。在途零件须先签收。',
};
