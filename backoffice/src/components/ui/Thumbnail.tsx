import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';

interface ThumbnailProps {
  url?: string | null;
  fallbackIcon: LucideIcon;
  className: string;
}

export function Thumbnail({ url, fallbackIcon: Icon, className }: ThumbnailProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <span
      className={clsx(
        'flex shrink-0 items-center justify-center overflow-hidden rounded-lg bg-primary-fill text-primary',
        className,
      )}
    >
      {url && url !== failedUrl ? (
        <img
          src={url}
          alt=""
          loading="lazy"
          className="size-full object-cover"
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <Icon className="size-5" />
      )}
    </span>
  );
}
