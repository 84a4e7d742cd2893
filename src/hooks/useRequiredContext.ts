import { use, type Context } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === undefined) throw new Error(`Component rendered outside ${providerName}`);
  return value;
}
