import activities from '@/components/activities/classFeature';
import breakouts from '@/components/breakouts/classFeature';
import chat from '@/components/chat/classFeature';
import conference from '@/components/conference/classFeature';
import people from '@/components/people/classFeature';
import pushes from '@/components/pushes/classFeature';

/**
 * What each feature adds to the live classroom. All parts are optional.
 * - `slice`: its state, as `attendClass` describes.
 * - `Banner`: a component above the stage, mounted while this person is in the class.
 * - `panels`: a list of `{ key, title, icon, Component }`. The Component gets the `params` given to
 *   `openPanel`, fills a frame that has a title and a close button, and does its own scrolling.
 *
 * A panel may also have:
 * - `capability`: who gets it;
 * - `label`: a shorter word for its button;
 * - `useBadge()`: a count for its button, and `badgeIcon` to say of what;
 * - `useOffered()`: whether its button shows;
 * - `primary`: its button stays on the bar on phones;
 * - `tucked`: its button stays in the More menu on any screen;
 * - `wide`: it takes most of the screen, on the page colour, beside or below a small stage.
 */
const CLASS_FEATURES = [people, chat, conference, breakouts, pushes, activities];
/** A narrow control bar moves the last of these under "More" first. */
const IN_BUTTON_ORDER = [people, chat, activities, breakouts, pushes, conference];

const gather = (part, features = CLASS_FEATURES) =>
  features.flatMap((feature) => feature[part] ?? []);

export const CLASS_SLICES = gather('slice');
export const CLASS_BANNERS = gather('Banner');
export const CLASS_PANELS = gather('panels', IN_BUTTON_ORDER).map((panel) => ({
  capability: 'watch',
  ...panel,
}));
