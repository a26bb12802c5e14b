import { createContext, use } from 'react';
import type { App } from '../../app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  return use(AppContext)!;
}
