import { useState, type ReactNode } from 'react';
import { Root } from '../src/screens/launch/Root';
import { mapTilerStyleUrls } from '../src/screens/map/maptiler';
import { launching, simulation } from './launch';
import { BluetoothControls } from './panel/BluetoothControls';
import { JourneyControls } from './panel/JourneyControls';
import { LogbookControls } from './panel/LogbookControls';
import { MotionControls } from './panel/MotionControls';
import { PhoneControls } from './panel/PhoneControls';
import { ScreenControls, USUAL_SCREEN } from './panel/ScreenControls';
import { PhoneFrame } from './PhoneFrame';
import { WebMap } from './WebMap';

/** `?mapStyles=ADDRESS` takes day.json and night.json from there instead of from MapTiler. */
const stylesAt = new URLSearchParams(location.search).get('mapStyles');
const maps = {
  MapView: WebMap,
  styleUrls: stylesAt
    ? { day: `${stylesAt}/day.json`, night: `${stylesAt}/night.json` }
    : mapTilerStyleUrls({
        key: process.env.EXPO_PUBLIC_MAPTILER_KEY,
        dayStyle: process.env.EXPO_PUBLIC_MAPTILER_DAY_STYLE,
        nightStyle: process.env.EXPO_PUBLIC_MAPTILER_NIGHT_STYLE,
      }),
};

/** The real app in a phone-sized frame, beside the controls of the world that it runs in. */
export function Workbench(): ReactNode {
  const [size, setSize] = useState(USUAL_SCREEN);
  return (
    <div className="workbench">
      <PhoneFrame size={size} inFront={simulation.handset.inFront}>
        <Root launching={launching} maps={maps} />
      </PhoneFrame>
      <aside className="panel" aria-label="Simulator">
        <h1>Simulator</h1>
        <JourneyControls simulation={simulation} />
        <PhoneControls simulation={simulation} />
        <BluetoothControls bluetooth={simulation.bluetooth} />
        <MotionControls controls={simulation.accelerometer.controls} />
        <LogbookControls launching={launching} />
        <ScreenControls size={size} onResize={setSize} />
      </aside>
    </div>
  );
}
