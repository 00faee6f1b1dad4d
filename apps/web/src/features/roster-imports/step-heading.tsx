import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';

/** Takes the focus when mounted, because the control that had it left with the previous step. */
export function StepHeading({ className, children }: ComponentProps<'h2'>): ReactElement {
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => headingRef.current?.focus(), []);
  return (
    <h2 ref={headingRef} tabIndex={-1} className={`font-bold outline-none ${className}`}>
      {children}
    </h2>
  );
}
