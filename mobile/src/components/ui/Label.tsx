import type { ReactElement } from 'react';

import { convertToUpperCase } from '../../i18n/convertToUpperCase';
import { AppText, type AppTextProps } from './AppText';

export interface LabelProps extends Omit<AppTextProps, 'variant' | 'style'> {
  children: string;
}

export function Label({ children, color = 'secondary', ...textProps }: LabelProps): ReactElement {
  return (
    <AppText variant="small" color={color} style={{ letterSpacing: 0.7 }} {...textProps}>
      {convertToUpperCase(children)}
    </AppText>
  );
}
