import type { Journey, Marker } from './journey';
import type { Page } from './page';

/** A journey with all that belongs to it, a page at a time: no track is ever whole in memory. */
export interface Track {
  journey: Journey;
  markers: Marker[];
  /** Each call reads from the beginning. */
  pages: () => AsyncIterable<Page>;
}

export interface StoredTrack extends Track {
  /** With the samples that a trim hides. */
  untrimmedPages: Track['pages'];
}
