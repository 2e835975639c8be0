import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { showFailure } from '@/services/feedback';
import { linksIn } from '#rules/pushes.js';

/** A button for each web address in someone's text, named by the site that it really leads to. */
export function LinkButtons({ text, style }) {
  return linksIn(text).map(({ url, site }) => (
    <Button
      key={url}
      compact
      kind="quiet"
      icon="open-outline"
      label={`Open ${site}`}
      style={style}
      onPress={() => Linking.openURL(url).catch(showFailure)}
    />
  ));
}
