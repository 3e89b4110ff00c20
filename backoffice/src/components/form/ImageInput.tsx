import { Image, Trash2, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IMAGE_MEDIA_TYPES, useImageUpload } from '../../hooks/useImageUpload';
import { DropZone } from '../ui/DropZone';
import { FileButton } from '../ui/FileButton';
import { IconButton } from '../ui/IconButton';
import { Thumbnail } from '../ui/Thumbnail';
import type { InputProps } from './Field';
import { MediaUrlInput } from './textInputs';

export function ImageInput(props: InputProps): ReactNode {
  const { value, onChange, attributes } = props;
  const { t } = useTranslation();
  const { isUploading, uploadFile } = useImageUpload(onChange);
  const preview = (
    <Thumbnail url={value} fallbackIcon={Image} className="h-36 w-full sm:h-24 sm:w-36" />
  );

  if (attributes.disabled) {
    return (
      <>
        {preview}
        <MediaUrlInput {...props} />
      </>
    );
  }
  return (
    <>
      <DropZone onFile={uploadFile} className="flex gap-4 p-3 max-sm:flex-col sm:items-center">
        {preview}
        <div>
          <div className="flex gap-1">
            <FileButton
              icon={Upload}
              accept={IMAGE_MEDIA_TYPES}
              isPending={isUploading}
              onFile={uploadFile}
            >
              {t('form.uploadImage')}
            </FileButton>
            {value && (
              <IconButton
                icon={Trash2}
                label={t('form.removeImage')}
                className="text-secondary"
                onClick={() => onChange('')}
              />
            )}
          </div>
          <p className="mt-2 text-[13px] font-light text-secondary">{t('form.uploadHint')}</p>
        </div>
      </DropZone>
      <MediaUrlInput
        {...props}
        attributes={{ ...attributes, placeholder: t('form.pasteImageUrl') }}
      />
    </>
  );
}
