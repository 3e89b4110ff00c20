import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';

const MEGABYTE = 2 ** 20;

type FileHandler = (file: File) => void;

/** Returns a handler that passes a file to `onFile`, or refuses one above `maxMegabytes`. */
export function useFileSizeLimit(maxMegabytes: number, onFile: FileHandler): FileHandler {
  const { t } = useTranslation();

  return (file) => {
    if (file.size > maxMegabytes * MEGABYTE) {
      toast.error(t('errors.fileTooLarge', { maxMegabytes }));
    } else {
      onFile(file);
    }
  };
}
