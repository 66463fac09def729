// Server-only, and exported as `@dinfa/core/correction` to keep it out of the phone's bundle.
export * from './blend';
export * from './model';
