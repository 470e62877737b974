export { CutProgress } from './CutProgress';
export { JobCard } from './JobCard';
export { JobFilters } from './JobFilters';
export { JobHistory } from './JobHistory';
export { JobSteps } from './JobSteps';
export { PartList } from './PartList';
export { UnsentWork } from './UnsentWork';
export { useJobActions } from './useJobActions';
