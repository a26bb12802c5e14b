import type { ReactNode } from 'react';
import { Row } from '../design/Row';

/** What everyone should know before setting off. */
export function Advice(): ReactNode {
  return (
    <>
      <Row
        icon="eye-outline"
        title="Eyes on the way ahead"
        detail="Use the app responsibly. Start before you set off, and do not handle the phone while you drive, ride, sail or fly."
      />
      <Row
        icon="crosshairs-question"
        title="Figures can be wrong"
        detail="Accuracy depends on your phone or receiver and its satellite fix, and the app takes no responsibility for errors. It is not for navigation or medical use."
      />
      <Row
        icon="battery-charging"
        title="Keep it in front and charging"
        detail="The screen stays on while you record, so use a charger or a battery pack. The system may pause an app that is not in front."
      />
      <Row
        icon="map-marker-outline"
        title="Location"
        detail="While you record, your location may also be used when the app is not open. Your journeys stay on this phone."
      />
    </>
  );
}
