import type { ComponentProps } from 'react';

import { Text } from './Text';
import { LIVE_REGION_PROPS, useAnnouncement } from './useAnnouncement';

/** Text that a screen reader speaks when it changes. */
export function AnnouncedText(props: ComponentProps<typeof Text>) {
  useAnnouncement(String(props.children));
  return <Text {...LIVE_REGION_PROPS} {...props} />;
}
