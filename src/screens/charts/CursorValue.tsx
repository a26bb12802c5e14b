import type { ReactNode } from 'react';
import { Text } from '../design/Text';
import { FONTS, TABULAR } from '../design/tokens';
import { useLive } from '../state/use-live';
import { useFormat } from '../wording/format';
import { quantityAt, type ChartKind } from './chart-words';
import type { Cursor } from './cursor';

interface Props {
  kind: ChartKind;
  cursor: Cursor;
  /** Shown until the cursor is moved. */
  placeholder?: string;
}

export function CursorValue({ kind, cursor, placeholder }: Props): ReactNode {
  const format = useFormat();
  const text = useLive(cursor.moment, (moment) => moment && quantityAt(format, kind, moment).text);
  return (
    <Text variant="caption" style={[TABULAR, { fontFamily: FONTS.semiBold }]}>
      {text ?? placeholder}
    </Text>
  );
}
