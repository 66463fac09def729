import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';
import {
  createSessionApi,
  revokeEndedSessions,
  sessionStoreDefinition,
  type SessionState,
} from './accounts/session';
import { signInStoreDefinition, type SignInState } from './accounts/signIn';
import type { AppDependencies } from './dependencies';
import { DraftStore } from './drafts/DraftStore';
import { locationStoreDefinition, type LocationState } from './location/locationStore';
import { definePreferencesStore, type Preferences } from './preferences/preferencesStore';
import { createQueryClient } from './queries/queryClient';
import { QueryPersister } from './queries/QueryPersister';
import { loadPersistedStore } from './storage/persistedStore';
import { QueueStorage } from './writes/QueueStorage';
import { WriteQueue, type WriteSender } from './writes/WriteQueue';
import { sendWrite, writeSchema, type Write } from './writes/writes';

/** The dependencies, and the long-lived state that is built on them. */
export interface Services extends AppDependencies {
  queryClient: QueryClient;
  queryPersister: QueryPersister;
  writeQueue: WriteQueue<Write>;
  drafts: DraftStore;
  preferencesStore: StoreApi<Preferences>;
  locationStore: StoreApi<LocationState>;
  sessionStore: StoreApi<SessionState>;
  signInStore: StoreApi<SignInState>;
}

function createWriteSender(services: Services): WriteSender<Write> | null {
  const { session } = services.sessionStore.getState();
  if (!session || !onlineManager.isOnline()) return null;
  const { userId } = session;
  const api = createSessionApi(services, session);
  return {
    userId,
    sendWrite: (write, saveProgress) => sendWrite(write, { services, api, userId, saveProgress }),
  };
}

/** Reads everything that the first screen needs from storage. It makes no request. */
export async function loadServices(dependencies: AppDependencies): Promise<Services> {
  const { crashReporter, createId } = dependencies;
  const secureSource = { storage: dependencies.secureStorage, crashReporter };
  const queryClient = createQueryClient(crashReporter);
  const queryPersister = new QueryPersister(dependencies, queryClient);
  const queueStorage = new QueueStorage<Write>(dependencies);

  const [preferencesStore, locationStore, sessionStore, signInStore, drafts] = await Promise.all([
    loadPersistedStore(dependencies, definePreferencesStore(dependencies.deviceLanguage)),
    loadPersistedStore(dependencies, locationStoreDefinition),
    loadPersistedStore(secureSource, sessionStoreDefinition),
    loadPersistedStore(secureSource, signInStoreDefinition),
    DraftStore.loadDrafts(dependencies),
    queryPersister.restoreQueries(),
    queueStorage.loadEntries(writeSchema),
  ]);

  const getSender = (): WriteSender<Write> | null => createWriteSender(services);
  const services: Services = {
    ...dependencies,
    queryClient,
    queryPersister,
    writeQueue: new WriteQueue(queueStorage, { createId, crashReporter, getSender }),
    drafts,
    preferencesStore,
    locationStore,
    sessionStore,
    signInStore,
  };
  return services;
}

/** Sends pending work at start-up and on sign-in, reconnect and foreground. Returns the stopper. */
export function startServices(services: Services): () => void {
  const sendPendingWork = (): void => {
    void services.writeQueue.flushEntries();
    revokeEndedSessions(services).catch(services.crashReporter.recordError);
  };
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') sendPendingWork();
  });
  const unsubscribers = [
    services.queryPersister.subscribeToCache(),
    services.sessionStore.subscribe(sendPendingWork),
    services.subscribeToConnectivity((isOnline) => {
      onlineManager.setOnline(isOnline);
      if (isOnline) sendPendingWork();
    }),
  ];
  return () => {
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    services.writeQueue.stopSending();
  };
}
