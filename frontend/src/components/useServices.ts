import { createContext, use } from 'react';
import type { Services } from '../logic/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('A screen was drawn before the app had started');
  return services;
}
