import { type Theme } from '../../theme';

export type ButtonVariant =
  'primary' | 'secondary' | 'tonal' | 'danger' | 'dangerTonal' | 'text' | 'dangerText';

export type IconButtonVariant = ButtonVariant | 'plain' | 'inverse' | 'onGradient';

interface ButtonColors {
  background: string;
  content: string;
}

export function getButtonColors({ colors, tones }: Theme, variant: IconButtonVariant): ButtonColors {
  const variantColors: Record<IconButtonVariant, ButtonColors> = {
    primary: { background: colors.primary, content: colors.onPrimary },
    secondary: { background: tones.neutral.container, content: colors.text },
    tonal: { background: colors.primaryContainer, content: colors.onPrimaryContainer },
    danger: { background: tones.danger.solid, content: tones.danger.onSolid },
    dangerTonal: { background: tones.danger.container, content: tones.danger.onContainer },
    text: { background: colors.transparent, content: colors.onPrimaryContainer },
    dangerText: { background: colors.transparent, content: tones.danger.onContainer },
    plain: { background: colors.transparent, content: colors.text },
    inverse: { background: colors.inverseSurface, content: colors.onInverseSurface },
    onGradient: { background: colors.transparent, content: colors.onGradient },
  };
  return variantColors[variant];
}
