import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { AppDependencies } from './state/dependencies';
import { ServicesProvider } from './state/ServicesProvider';

const routes = require.context('./app');

/** Starts the app with the adapters that an entry point has chosen. */
export function registerApp(dependencies: AppDependencies): void {
  void SplashScreen.preventAutoHideAsync();

  function DinfaApp(): ReactNode {
    return (
      <ServicesProvider dependencies={dependencies}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  }

  registerRootComponent(DinfaApp);
}
