import { type ComponentProps, type ReactElement } from 'react';

import { sizes, type Tone } from '../../theme';
import { IconAvatar, ListRow, type IconName } from '../common';

interface IconRowProps extends Omit<ComponentProps<typeof ListRow>, 'leading'> {
  icon: IconName;
  tone?: Tone;
}

export function IconRow({ icon, tone, ...rowProps }: IconRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconAvatar icon={icon} tone={tone} size={sizes.avatarSmall} />} />;
}
