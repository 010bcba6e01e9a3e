import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';
import type { AppServices } from '@/services/startAppServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  invariant(services, 'useAppServices requires an AppServicesContext ancestor.');
  return services;
}
