export { demoNests } from './demoNests';
export { lookAlikeNest } from './lookAlikeNest';
export type { SampleNest } from './sampleNest';
