import { createApp } from '../src/app';
import { startBrowserSimulation } from './browser-simulation';

// Apart from the components, whose modules Fast Refresh runs again at each edit.
export const simulation = startBrowserSimulation();
export const launching = createApp(simulation.platform);
