import type { ReactNode } from 'react';
import { Header } from '../design/Header';

export function TotalsScreen(): ReactNode {
  return <Header title="Totals" />;
}
