import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';

type Ids = ReadonlySet<string>;

export interface Select {
  begin: () => void;
  add: (ids: string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

function toggled(ids: Ids, id: string): Ids {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** The chosen journeys, or null outside Select mode. Android's Back and leaving the screen end it. */
export function useSelection(): [Ids | null, Select] {
  const [selected, setSelected] = useState<Ids | null>(null);
  const selecting = selected !== null;
  const select = useMemo<Select>(
    () => ({
      begin: () => setSelected(new Set()),
      add: (ids) => setSelected((old) => old && new Set([...old, ...ids])),
      toggle: (id) => setSelected((old) => old && toggled(old, id)),
      end: () => setSelected(null),
    }),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!selecting) return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        select.end();
        return true;
      });
      return () => {
        back.remove();
        select.end();
      };
    }, [selecting, select]),
  );

  return [selected, select];
}
