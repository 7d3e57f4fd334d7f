import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { acquireServices, type DeviceServices } from '../services/deviceServices';

const ServicesContext = createContext<DeviceServices | null>(null);

export function ServicesProvider({ children }: { children: ReactNode }): ReactNode {
  const [services, setServices] = useState<DeviceServices | null>(null);
  useLayoutEffect(() => {
    const acquired = acquireServices();
    setServices(acquired.services);
    return acquired.release;
  }, []);
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queries}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/** For hooks only: screens reach data through those. */
export function useServices(): DeviceServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
}
