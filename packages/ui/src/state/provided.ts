import { createContext, use, type Context } from 'react';

/** A context that has no sensible default, and the hook that reads it. */
export function createProvided<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useProvided(): T {
    const value = use(context);
    if (value === null) throw new Error(`${name} is only available inside Root.`);
    return value;
  }
  return [context, useProvided];
}
