import type { ReactNode } from 'react';
import { WithJourney } from '../detail/WithJourney';
import type { ScreenProps } from '../navigation/routes';
import { MergeEditor } from './MergeEditor';
import { SplitEditor } from './SplitEditor';
import { TrimEditor } from './TrimEditor';

const EDITORS = { trim: TrimEditor, split: SplitEditor, merge: MergeEditor };

export function EditScreen({ route }: ScreenProps<'Edit'>): ReactNode {
  const { id, kind, t } = route.params;
  const Editor = EDITORS[kind];
  return <WithJourney id={id}>{(opened) => <Editor opened={opened} cursorT={t} />}</WithJourney>;
}
