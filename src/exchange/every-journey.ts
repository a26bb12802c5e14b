import type { Mode } from '../journey/journey';
import type { JourneyList, ListedJourney } from '../logbook/journey-list';

const JOURNEYS_PER_QUERY = 200;

/** The whole list, newest first, without holding it. */
export async function* everyJourney(
  journeys: JourneyList,
  mode?: Mode | null,
): AsyncGenerator<ListedJourney> {
  let after: ListedJourney | undefined;
  do {
    const page = await journeys.list({ limit: JOURNEYS_PER_QUERY, mode, after });
    yield* page;
    after = page[JOURNEYS_PER_QUERY - 1];
  } while (after);
}
