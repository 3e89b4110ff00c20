import { useMutation } from '@tanstack/react-query';
import { toast } from 'react-hot-toast';

import { uploadImage } from '../api/generated/client';
import { describeError } from '../i18n/errorMessages';
import { useFileSizeLimit } from './useFileSizeLimit';

export const IMAGE_MEDIA_TYPES = 'image/jpeg,image/png,image/webp,image/avif,image/gif';
export const UPLOAD_MUTATION_KEY = ['uploadImage'];
const MAX_IMAGE_MEGABYTES = 20;

interface ImageUpload {
  isUploading: boolean;
  uploadFile: (file: File) => void;
}

export function useImageUpload(onUploaded: (url: string) => void): ImageUpload {
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: File) => uploadImage({ file }),
    onError: (error) => toast.error(describeError(error)),
  });

  const uploadFile = useFileSizeLimit(MAX_IMAGE_MEGABYTES, (file) =>
    upload.mutate(file, { onSuccess: ({ url }) => onUploaded(url) }),
  );

  return { isUploading: upload.isPending, uploadFile };
}
