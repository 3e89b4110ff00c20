import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-white hover:bg-primary-hover',
  secondary: 'border border-gray-300 bg-white text-foreground hover:bg-muted',
  danger: 'bg-danger-solid text-white hover:bg-danger',
  dangerOutline: 'border border-gray-300 bg-white text-danger hover:bg-danger-fill',
};

type ButtonVariant = keyof typeof VARIANT_CLASSES;

interface Appearance {
  variant?: ButtonVariant;
  icon?: LucideIcon;
}

export type ButtonProps = ComponentProps<'button'> & Appearance & { isPending?: boolean };

function getButtonClasses(variant: ButtonVariant = 'secondary'): string {
  return clsx(
    'inline-flex min-h-11 items-center justify-center gap-2 rounded-lg px-4 py-1.5 text-center font-medium transition-transform active:scale-[0.98] disabled:pointer-events-none disabled:opacity-50',
    VARIANT_CLASSES[variant],
  );
}

export function Button({
  variant,
  icon,
  isPending,
  disabled,
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  const Icon = isPending ? LoaderCircle : icon;
  return (
    <button
      type="button"
      disabled={disabled || isPending}
      className={clsx(getButtonClasses(variant), className)}
      {...buttonProps}
    >
      {Icon && <Icon className={clsx('size-4 shrink-0', isPending && 'animate-spin')} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant,
  icon: Icon,
  className,
  children,
  ...linkProps
}: LinkProps & Appearance): ReactNode {
  return (
    <Link className={clsx(getButtonClasses(variant), className)} {...linkProps}>
      {Icon && <Icon className="size-4 shrink-0" />}
      {children}
    </Link>
  );
}
