import { Search } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface SearchInputProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ value, onChange }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  // `value` comes from the URL, which lags behind fast typing.
  const [typedText, setTypedText] = useState<string>();
  return (
    <div className="relative border-b px-5 py-3">
      <Search className="absolute left-8 top-1/2 size-4 -translate-y-1/2 text-secondary" />
      <input
        type="search"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        className="input pl-9 sm:max-w-sm"
        value={typedText ?? value}
        onBlur={() => setTypedText(undefined)}
        onChange={({ target }) => {
          setTypedText(target.value);
          onChange(target.value);
        }}
      />
    </div>
  );
}
