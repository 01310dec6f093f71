import { type Tone } from '../../theme';
import { type IconName } from './Icon';

/** The default icon of a message in each tone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  caution: 'alert-circle',
  warning: 'warning',
  danger: 'alert-circle',
};
