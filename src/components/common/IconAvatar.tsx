import { type ReactElement } from 'react';

import { sizes } from '../../theme';
import { AvatarCircle, type AvatarTone, getAvatarContentColor } from './AvatarCircle';
import { Icon, type IconName } from './Icon';

interface IconAvatarProps {
  icon: IconName;
  tone?: AvatarTone;
  size?: number;
}

const ICON_SIZE_RATIO = 0.5;

export function IconAvatar({ icon, tone = 'primary', size = sizes.avatar }: IconAvatarProps): ReactElement {
  return (
    <AvatarCircle tone={tone} size={size}>
      <Icon name={icon} size={size * ICON_SIZE_RATIO} color={getAvatarContentColor(tone)} />
    </AvatarCircle>
  );
}
