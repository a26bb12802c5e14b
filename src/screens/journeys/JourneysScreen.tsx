import type { ReactNode } from 'react';
import { Header } from '../design/Header';

export function JourneysScreen(): ReactNode {
  return <Header title="Journeys" />;
}
