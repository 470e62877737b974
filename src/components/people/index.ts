export { Avatar } from './Avatar';
export { EmployeeCard } from './EmployeeCard';
