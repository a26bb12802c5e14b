import type { ReactNode } from 'react';
import { Header } from '../design/Header';

export function EditScreen(): ReactNode {
  return <Header title="Edit" />;
}
