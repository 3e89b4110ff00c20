import { Eye, EyeOff } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';
import type { InputProps } from './Field';
import { TextInput } from './textInputs';

export function PasswordInput(props: InputProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <div className="relative [&>input]:pr-11">
      <TextInput
        {...props}
        attributes={{ ...props.attributes, type: isRevealed ? 'text' : 'password' }}
      />
      <IconButton
        icon={isRevealed ? EyeOff : Eye}
        label={t(isRevealed ? 'account.hidePassword' : 'account.showPassword')}
        className="absolute right-0 top-0 text-secondary"
        onClick={() => setIsRevealed(!isRevealed)}
      />
    </div>
  );
}
