import type { Plan } from '../../recording/set-off';
import { useScreens } from '../navigation/routes';
import { useApp } from './app-context';
import { useAttempt } from './use-attempt';

/** Gives a function that starts recording and opens Live, or else Home, which says why not. */
export function useStart(): (plan: Plan) => void {
  const { recorder } = useApp();
  const screens = useScreens();
  const attempt = useAttempt();
  async function start(plan: Plan): Promise<void> {
    const obstacle = await recorder.start(plan);
    screens.navigate('Tabs', { screen: 'Record' }, { pop: true });
    if (obstacle === null) screens.navigate('Live');
  }
  return (plan) => {
    if (!recorder.machine.getSnapshot().matches('starting')) attempt(start(plan));
  };
}
