import { createContext, use } from 'react';
import type { Dates } from './dates';
import type { Quantities } from './quantities';

/** Numbers and dates in the user's units and the phone's locale. */
export type Format = Quantities & Dates;

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  return use(FormatContext)!;
}
