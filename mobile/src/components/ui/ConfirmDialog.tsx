import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Overlay
      isVisible={isVisible}
      aria-label={title}
      className="items-center justify-center px-6"
      onClose={onCancel}
    >
      <Card className="max-h-[80%] w-full max-w-96">
        <ScrollView
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-2 p-6"
        >
          <AppText role="heading" variant="photoTitle" className="text-center">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="secondary" className="mb-3 text-center">
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'dangerSolid' : 'primarySolid'}
            onPress={onConfirm}
          />
          <Button label={t('cancel')} tone="control" onPress={onCancel} />
        </ScrollView>
      </Card>
    </Overlay>
  );
}
