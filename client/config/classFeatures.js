import activities from '@/components/activities/classFeature';
import breakouts from '@/components/breakouts/classFeature';
import conference from '@/components/conference/classFeature';
import pushes from '@/components/pushes/classFeature';
import { classroomSlice } from '@/stores/classroom';

/**
 * What each feature adds to the live classroom. All parts are optional.
 * - `slice`: its state, as `attendClass` describes.
 * - `Banner`: a component above the stage, mounted while this person is in the class.
 * - `panels`: a list of `{ key, title, icon, capability, Component, useBadge, wide }`. The
 *   Component gets the `params` given to `openPanel`, fills a frame that already has a title and a
 *   close button, and does its own scrolling. `useBadge()` gives a count for its button. A `wide`
 *   panel takes most of the screen, on the page colour, beside or below a small stage.
 */
export const CLASS_FEATURES = [
  { slice: classroomSlice },
  conference,
  breakouts,
  pushes,
  activities,
];
