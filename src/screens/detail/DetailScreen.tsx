import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Charts } from '../charts/Charts';
import { createCursor } from '../charts/cursor';
import { SPACE } from '../design/tokens';
import { MapLayout } from '../map/MapLayout';
import { useScreens, type ScreenProps } from '../navigation/routes';
import { useAttempt } from '../state/use-attempt';
import { Actions } from './Actions';
import { ColourChoice, type Colouring } from './ColourChoice';
import { DetailMap } from './DetailMap';
import { EditLinks } from './EditLinks';
import { Markers } from './Markers';
import { editionOf, type OpenedJourney } from './opened-journey';
import { Places } from './Places';
import { Readout } from './Readout';
import { Splits } from './Splits';
import { Statistics } from './Statistics';
import { Title } from './Title';
import { WithJourney } from './WithJourney';

function Detail(opened: OpenedJourney): ReactNode {
  const { journey, trace, markers } = opened;
  const screens = useScreens();
  const attempt = useAttempt();
  const cursor = useMemo(() => createCursor(trace, attempt), [trace, attempt]);
  const [full, setFull] = useState(false);
  const [colouring, setColouring] = useState<Colouring>('plain');
  const colourChoice = <ColourChoice overview={trace} chosen={colouring} onChoose={setColouring} />;

  // Any way back closes the full-screen map first.
  usePreventRemove(full, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setFull(false);
    else screens.dispatch(action);
  });

  return (
    <MapLayout
      full={full}
      map={
        <DetailMap {...opened} cursor={cursor} colouring={colouring} full={full} onFull={setFull} />
      }
    >
      {full && (
        <ScrollView contentContainerStyle={styles.panel}>
          {colourChoice}
          <Readout journey={journey} trace={trace} cursor={cursor} />
        </ScrollView>
      )}
      <ScrollView style={full && styles.hidden} contentContainerStyle={styles.content}>
        <Title journey={journey} />
        <Statistics journey={journey} hasAltitude={'altitude' in trace.charts} />
        <Actions journey={journey} />
        <Charts journey={journey} trace={trace} cursor={cursor} />
        {colourChoice}
        <Places journey={journey} />
        <Markers journey={journey} markers={markers} onShow={cursor.moveTo} />
        <EditLinks journey={journey} cursor={cursor} />
        {/* They arrive late, and must not move a button from under a finger. */}
        <Splits journey={journey} trace={trace} />
      </ScrollView>
    </MapLayout>
  );
}

/** After an edit it starts afresh, at the new figures. */
export function DetailScreen({ route: { params } }: ScreenProps<'Detail'>): ReactNode {
  return (
    <WithJourney key={params.id} id={params.id}>
      {(opened) => <Detail key={editionOf(opened.journey)} {...opened} />}
    </WithJourney>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.m, gap: SPACE.l },
  panel: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  hidden: { display: 'none' },
});
