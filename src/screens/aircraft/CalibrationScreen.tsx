import type { ReactNode } from 'react';
import { Header } from '../design/Header';

export function CalibrationScreen(): ReactNode {
  return <Header title="Plane calibration" />;
}
