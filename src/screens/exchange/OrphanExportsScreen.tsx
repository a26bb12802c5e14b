import type { ReactNode } from 'react';
import { Header } from '../design/Header';

export function OrphanExportsScreen(): ReactNode {
  return <Header title="Orphan exports" />;
}
