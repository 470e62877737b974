export const transferRefusals = {
  thicknessOff:
    'This job is nested for {{nominal}} mm plate and you measured {{measured}} mm. Edit the entry to confirm the plate.',
  labelGradeDiffers:
    'This job is nested for {{material}} and the label says {{grade}}. Edit the entry to confirm the plate.',
  labelThicknessDiffers:
    'This job is nested for {{nominal}} mm plate and the label says {{thickness}} mm. Edit the entry to confirm the plate.',
  plateInUse:
    'Plate {{plateId}} is also on {{jobNo}}, which is not finished. Edit the entry to confirm the plate.',
  plateConflict: '{{name}} has already confirmed plate {{plateId}}, heat {{heatNo}}, for this job.',
  correctionNeedsReason: 'A correction needs a reason.',
  supervisorCorrects: 'A cut has been reported, so only a supervisor can correct the plate.',
} as const;
