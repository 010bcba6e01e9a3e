import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';
import type { CoachServices } from '@/services/openCoachServices';

export const CoachServicesContext = createContext<CoachServices | null>(null);

export function useCoachServices(): CoachServices {
  const services = useContext(CoachServicesContext);
  invariant(services, 'useCoachServices requires a signed-in coach.');
  return services;
}
