import {
  DialogBackdrop,
  DialogPanel,
  DialogTitle,
  Dialog as HeadlessDialog,
} from '@headlessui/react';
import type { ReactNode } from 'react';

interface DialogProps {
  title: string;
  /** Without it, the dialog cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  return (
    <HeadlessDialog
      open
      onClose={() => onClose?.()}
      className="fixed inset-0 z-40 flex overflow-y-auto p-3"
    >
      <DialogBackdrop className="fixed inset-0 bg-sidebar/60" />
      <DialogPanel className="relative mx-auto mt-auto flex w-full max-w-md flex-col gap-4 rounded-2xl bg-white p-5 shadow-2xl sm:mb-auto sm:p-6">
        <DialogTitle className="wrap-anywhere text-lg font-semibold">{title}</DialogTitle>
        {children}
      </DialogPanel>
    </HeadlessDialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="mt-1 flex flex-col-reverse gap-2 sm:flex-row sm:justify-end">{children}</div>
  );
}
