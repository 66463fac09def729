import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { AppDependencies } from './dependencies';
import { loadServices, startServices, type Services } from './services';

const ServicesContext = createContext<Services | null>(null);

interface Props {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Renders `children` once the stored state is loaded. The splash screen covers the wait. */
export function ServicesProvider({ dependencies, children }: Props): ReactNode {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    const startUp = loadServices(dependencies).then((loadedServices) => {
      setServices(loadedServices);
      return startServices(loadedServices);
    });
    return () => void startUp.then((stopServices) => stopServices());
  }, [dependencies]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}
