export const flowRefusals = {
  noCuttingStation: 'This workshop has no cutting station yet. Ask the office to add one.',
  cutAlreadyIssued:
    'Only {{left}} of the {{qty}} pieces of {{partNo}} are still at the cutting station.',
  cutAlreadyWorked:
    '{{step}} is reported for {{reported}} of {{partNo}}, and only {{left}} would stay cut.',
  notYourStation: 'You can issue only from your own station.',
  sameStation: 'Choose another station than the one that holds the parts.',
  tooManyToIssue: 'Only {{left}} left to issue of {{partNo}}.',
  slipForOtherStation: '{{slipNo}} is addressed to another station: {{station}}.',
  slipAlreadySigned: '{{slipNo}} was already signed by {{name}}.',
  slipWithdrawn: '{{slipNo}} was withdrawn by {{name}}.',
  notYourSlip: 'Only {{name}}, who issued {{slipNo}}, can withdraw it.',
  slipLinesDiffer: 'Give a quantity for each part on {{slipNo}}, and for no other.',
  tooManyToAccept: 'Only {{qty}} of {{partNo}} on this slip.',
  slipRejectNeedsReason: 'Give a reason for rejecting the slip.',
  unknownStep: '{{step}} is not one of the company’s process steps.',
  tooManyForStep: 'Only {{left}} left to report for {{step}} of {{partNo}}.',
  nothingInspected: 'Enter at least one piece as pass, rework or scrap.',
  tooManyToInspect: 'Only {{left}} left to inspect after {{step}} of {{partNo}}.',
  inspectionScrapNeedsNote: 'Say in the note why the pieces are scrap.',
  scrapStationNeeded: '{{partNo}} is at several stations. Choose the one that the scrap is at.',
  tooManyToScrap:
    'Only {{left}} of {{partNo}} at the station. Pieces in transit must be signed for first.',
} as const;
