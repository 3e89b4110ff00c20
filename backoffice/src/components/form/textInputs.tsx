import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isInsecureUrl, parseDecimal, parseInteger, parseNames } from '../../domain/inputText';
import { Notice } from '../ui/Notice';
import type { InputProps } from './Field';

export function TextInput({ value, onChange, attributes }: InputProps): ReactNode {
  return (
    <input
      {...attributes}
      className="input"
      value={value}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

export function LongTextInput({ value, onChange, attributes }: InputProps): ReactNode {
  return (
    <textarea
      {...attributes}
      rows={3}
      className="input min-h-20 [field-sizing:content]"
      value={value}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

export function MediaUrlInput(props: InputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextInput
        {...props}
        attributes={{ type: 'url', placeholder: 'https://', ...props.attributes }}
      />
      {isInsecureUrl(props.value) && <Notice tone="warning">{t('form.insecureUrl')}</Notice>}
    </>
  );
}

interface ParsedInputProps extends Pick<InputProps, 'onChange' | 'attributes'> {
  valueText: string;
  parseText: (text: string) => unknown;
  inputMode?: 'numeric';
}

/** Shows the text as typed while it has the focus, and afterwards as it was understood. */
function ParsedInput({
  valueText,
  parseText,
  inputMode,
  onChange,
  attributes,
}: ParsedInputProps): ReactNode {
  const [typedText, setTypedText] = useState<string>();
  return (
    <input
      {...attributes}
      className="input"
      inputMode={inputMode}
      value={typedText ?? valueText}
      onBlur={() => setTypedText(undefined)}
      onChange={({ target }) => {
        setTypedText(target.value);
        onChange(parseText(target.value));
      }}
    />
  );
}

export function IntegerInput(props: InputProps<number>): ReactNode {
  return (
    <ParsedInput
      {...props}
      valueText={String(props.value)}
      parseText={parseInteger}
      inputMode="numeric"
    />
  );
}

/** Uses the full keyboard, because the iPhone's decimal keypad has no minus sign. */
export function DecimalInput(props: InputProps<number>): ReactNode {
  return <ParsedInput {...props} valueText={String(props.value)} parseText={parseDecimal} />;
}

export function NamesInput(props: InputProps<string[]>): ReactNode {
  return (
    <ParsedInput
      {...props}
      valueText={props.value && props.value.join(', ')}
      parseText={parseNames}
    />
  );
}
