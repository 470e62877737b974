export { answerDispatch } from './answerDispatch';
export { claimDispatch } from './claimDispatch';
export { dispatchJob } from './dispatchJob';
export { expireDispatch } from './expireDispatch';
export { reportLinks } from './reportLinks';
