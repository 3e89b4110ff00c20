import { useMutation } from '@tanstack/react-query';
import { FileSpreadsheet, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';

import { previewSheet, SheetType } from '../api/generated/client';
import { FormError } from '../components/form/FormError';
import { Page } from '../components/layout/Page';
import { SheetColumnsCard } from '../components/sheets/SheetColumnsCard';
import { SheetReview } from '../components/sheets/SheetReview';
import { DropZone } from '../components/ui/DropZone';
import { FileButton } from '../components/ui/FileButton';
import { IconCircle } from '../components/ui/IconCircle';
import { useFileSizeLimit } from '../hooks/useFileSizeLimit';

const SHEET_TYPES = Object.values(SheetType);
const MAX_SHEET_MEGABYTES = 5;

function SheetUpload({ type }: { type: SheetType }): ReactNode {
  const { t } = useTranslation();
  const preview = useMutation({ mutationFn: (file: File) => previewSheet(type, { file }) });
  const previewFile = useFileSizeLimit(MAX_SHEET_MEGABYTES, preview.mutate);

  return (
    <>
      <DropZone onFile={previewFile} className="flex flex-wrap items-center gap-4 p-5 sm:py-8">
        <IconCircle icon={FileSpreadsheet} tone="success" />
        <div className="wrap-anywhere flex-1 basis-40">
          <p className="text-base font-semibold">
            {preview.variables?.name ?? t('sheets.dropFile')}
          </p>
          <p className="font-light text-secondary">{t('sheets.fileHint')}</p>
        </div>
        <FileButton
          variant={preview.data ? 'secondary' : 'primary'}
          icon={Upload}
          className="max-sm:w-full"
          accept=".csv,.tsv,.txt,.xlsx"
          isPending={preview.isPending}
          onFile={previewFile}
        >
          {t('sheets.chooseFile')}
        </FileButton>
      </DropZone>
      <FormError error={preview.error} />
      {preview.isSuccess && (
        <SheetReview
          key={preview.submittedAt}
          type={type}
          file={preview.variables}
          preview={preview.data}
        />
      )}
      <SheetColumnsCard type={type} />
    </>
  );
}

export function SheetImportPage(): ReactNode {
  const { t } = useTranslation();
  const [parameters] = useSearchParams();
  const selectedType =
    SHEET_TYPES.find((type) => type === parameters.get('type')) ?? SHEET_TYPES[0];
  return (
    <Page title={t('sheets.title')} description={t('sheets.description')}>
      <nav aria-label={t('sources.recordType')} className="flex flex-wrap gap-2">
        {SHEET_TYPES.map((type) => (
          <Link
            key={type}
            to={`?type=${type}`}
            replace
            aria-current={type === selectedType}
            className="inline-flex min-h-11 items-center rounded-full border bg-white px-4 font-medium hover:bg-muted aria-[current=true]:border-primary aria-[current=true]:bg-primary aria-[current=true]:text-white"
          >
            {t(`recordTypes.${type}.title`)}
          </Link>
        ))}
      </nav>
      <SheetUpload key={selectedType} type={selectedType} />
    </Page>
  );
}
