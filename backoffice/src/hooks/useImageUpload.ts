import { useMutation } from '@tanstack/react-query';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';

import { uploadImage } from '../api/generated/client';
import { describeError } from '../i18n/errorMessages';

export const IMAGE_MEDIA_TYPES = 'image/jpeg,image/png,image/webp,image/avif,image/gif';
export const UPLOAD_MUTATION_KEY = ['uploadImage'];
const MAX_IMAGE_MEGABYTES = 20;

interface ImageUpload {
  isUploading: boolean;
  uploadFile: (file: File) => void;
}

export function useImageUpload(onUploaded: (url: string) => void): ImageUpload {
  const { t } = useTranslation();
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: File) => uploadImage({ file }),
    onError: (error) => toast.error(describeError(error)),
  });

  function uploadFile(file: File): void {
    if (file.size > MAX_IMAGE_MEGABYTES * 2 ** 20) {
      toast.error(t('errors.fileTooLarge', { maxMegabytes: MAX_IMAGE_MEGABYTES }));
    } else {
      upload.mutate(file, { onSuccess: ({ url }) => onUploaded(url) });
    }
  }

  return { isUploading: upload.isPending, uploadFile };
}
