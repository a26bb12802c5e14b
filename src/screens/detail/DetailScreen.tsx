import type { ReactNode } from 'react';
import { Header } from '../design/Header';

export function DetailScreen(): ReactNode {
  return <Header title="Journey" />;
}
