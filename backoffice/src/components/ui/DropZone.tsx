import { clsx } from 'clsx';
import { type DragEvent, type ReactNode, useState } from 'react';

interface DropZoneProps {
  onFile: (file: File) => void;
  className?: string;
  children: ReactNode;
}

export function DropZone({ onFile, className, children }: DropZoneProps): ReactNode {
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDraggedOver(event.type === 'dragover');
    const file = event.dataTransfer.files[0];
    if (event.type === 'drop' && file) {
      onFile(file);
    }
  }

  return (
    <div
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
      className={clsx(
        'rounded-xl border border-dashed',
        isDraggedOver ? 'border-primary bg-primary-fill' : 'border-gray-300 bg-background',
        className,
      )}
    >
      {children}
    </div>
  );
}
