import type { Role, User } from './records';

export const hasRole = (user: Pick<User, 'roles'>, ...roles: Role[]) =>
  roles.some(role => user.roles.includes(role));

export const isPerson = (user: Pick<User, 'roles'>) => !hasRole(user, 'gateway');

/** Whether the user may read a workshop's jobs, machines and dispatches. */
export const seesWorkshop = (user: User, workshopId: string) =>
  user.workshopId === workshopId || hasRole(user, 'supervisor');

/** Whether the user may confirm, send and report a workshop's jobs. */
export const operatesIn = (user: User, workshopId: string) =>
  user.workshopId === workshopId && hasRole(user, 'operator');
