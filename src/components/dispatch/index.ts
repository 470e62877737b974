export { DispatchStatus } from './DispatchStatus';
export { HeldFiles } from './HeldFiles';
export { HoldNotice, useHold } from './Hold';
export { MachineCard } from './MachineCard';
export { MachineList } from './MachineList';
export { Outcome } from './Outcome';
export { Steps } from './Steps';
export { useConfirmResend } from './useConfirmResend';
