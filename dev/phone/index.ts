import { createNativeDependencies } from '@dinfa/mobile/adapters/createNativeDependencies';
import { registerApp } from '@dinfa/mobile/registerApp';
import Constants from 'expo-constants';
import { FakeBilling } from '../fakes/FakeBilling';
import { choosePurchaseOutcome } from './choosePurchaseOutcome';

// A phone cannot reach `localhost`. The dev API runs on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];

registerApp({
  ...createNativeDependencies(`http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`),
  billing: new FakeBilling(choosePurchaseOutcome),
});
