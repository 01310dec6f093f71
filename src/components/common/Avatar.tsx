import { type ReactElement } from 'react';

import { sizes } from '../../theme';
import { AppText } from './AppText';
import { AvatarCircle, type AvatarTone, getAvatarContentColor } from './AvatarCircle';
import { getInitials } from './getInitials';

interface AvatarProps {
  /** A display name or an email address. */
  name: string;
  tone?: AvatarTone;
  size?: number;
}

/** A person's initials. Decorative: wrap it in a labelled `Touchable` to make it a button. */
export function Avatar({ name, tone = 'primary', size = sizes.avatar }: AvatarProps): ReactElement {
  return (
    <AvatarCircle tone={tone} size={size}>
      <AppText
        variant={size >= sizes.avatarLarge ? 'section' : 'button'}
        color={getAvatarContentColor(tone)}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </AvatarCircle>
  );
}
