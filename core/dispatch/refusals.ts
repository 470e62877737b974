export const dispatchRefusals = {
  confirmBeforeSending: 'Confirm the data transfer first.',
  nothingToSend: 'This job is already cut or closed.',
  alreadySending: '{{name}} is already sending this job to {{machine}}.',
  machineElsewhere: "{{machine}} is not in this job's workshop.",
  wrongMachineType: '{{machine}} is not the type of machine that this job was nested for.',
  wrongControl: '{{machine}} does not have the control that this program was written for.',
  machineOffline: '{{machine}} is offline.',
  resendUnconfirmed: '{{machine}} may already hold {{fileName}}. Send again to confirm.',
} as const;
