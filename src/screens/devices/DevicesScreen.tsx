import type { ReactNode } from 'react';
import { Header } from '../design/Header';

export function DevicesScreen(): ReactNode {
  return <Header title="Devices" />;
}
