import { UserError } from './errors';

export const unreachable = (): UserError =>
  new UserError('The server could not be reached. Check your connection and try again.');

export const stalled = (): UserError =>
  new UserError('The server stopped answering. Check your connection and try again.');

export function refused(status: number): UserError {
  if (status === 404)
    return new UserError('The server does not have this file (error 404). Try again later.');
  if (status === 507) return new UserError('The server is out of space (error 507). Try again later.');
  return new UserError(`The server could not send the file (error ${status}). Try again later.`);
}
