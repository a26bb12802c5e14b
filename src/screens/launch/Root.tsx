import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import type { App } from '../../app';
import { EmptyState } from '../design/EmptyState';
import { NIGHT_THEME } from '../design/theme';
import type { Maps } from '../map/map-view';
import { MapsContext } from '../map/maps-context';
import { explain } from '../wording/failures';
import { Screens } from './Screens';
import { Themed } from './Themed';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...Glyph.font };

interface Props {
  /** Started outside React: Android can unmount every screen and leave a recording running. */
  launching: Promise<App>;
  maps: Maps;
  /** Called when there is something to show. */
  onShown?: () => void;
}

export function Root({ launching, maps, onShown }: Props): ReactNode {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const [launched, setLaunched] = useState<{ app: App } | { error: unknown }>();
  const outcome = fontsLoaded || fontFailure ? launched : undefined;

  useEffect(() => {
    launching.then(
      (app) => setLaunched({ app }),
      (error: unknown) => setLaunched({ error }),
    );
  }, [launching]);
  useEffect(() => {
    if (outcome) onShown?.();
  }, [outcome, onShown]);

  if (outcome && 'app' in outcome) {
    return (
      <MapsContext value={maps}>
        <Screens app={outcome.app} />
      </MapsContext>
    );
  }
  // Until the settings are read it may be night, so it is dark like the splash screen.
  return (
    <Themed theme={NIGHT_THEME}>
      {outcome && (
        <EmptyState
          icon="database-alert-outline"
          title="Your journeys could not be opened"
          detail={`${explain(outcome.error)}\n\nNothing has been changed. Close the app and open it to try again.`}
        />
      )}
    </Themed>
  );
}
