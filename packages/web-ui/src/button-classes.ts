import { cva } from 'class-variance-authority';

/** Also styles a link as a button: `<a className={getButtonClasses({ variant: 'secondary' })}>`. */
export const getButtonClasses = cva(
  [
    'inline-flex max-w-full touch-manipulation select-none items-center justify-center gap-2 text-center font-semibold transition',
    'motion-safe:active:scale-97 disabled:pointer-events-none disabled:opacity-50 [&_svg]:shrink-0',
  ],
  {
    variants: {
      variant: {
        primary: 'bg-accent text-on-accent hover:brightness-95',
        secondary: 'border border-border-strong/40 bg-surface text-text hover:bg-surface-muted',
        tonal: 'bg-accent-subtle text-accent hover:inset-ring',
        ghost: 'text-accent hover:bg-accent-subtle',
        danger: 'bg-danger-subtle text-danger hover:inset-ring',
        solidDanger: 'bg-danger text-on-danger hover:brightness-95',
        success: 'bg-success text-on-success hover:brightness-95',
      },
      size: {
        regular: 'min-h-11 rounded-panel px-4 py-2 text-sm [&_svg]:size-[1rem]',
        large: 'min-h-13 rounded-control px-6 py-2 text-base [&_svg]:size-[1.25rem]',
        extraLarge: 'min-h-16 rounded-control px-8 py-3 text-xl [&_svg]:size-6',
        icon: 'size-11 shrink-0 rounded-panel [&_svg]:size-5',
      },
    },
    defaultVariants: { variant: 'primary', size: 'regular' },
  },
);
