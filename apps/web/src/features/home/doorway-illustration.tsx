import type { ReactElement } from 'react';

export function DoorwayIllustration({ className }: { className: string }): ReactElement {
  return (
    <svg aria-hidden="true" viewBox="0 0 240 320" className={className}>
      <path d="M0 320V120a120 120 0 0 1 240 0v200Z" className="fill-accent/10" />
      <path d="M24 320V120a96 96 0 0 1 192 0v200Z" className="fill-accent/20" />
      <path d="M48 320V120a72 72 0 0 1 144 0v200Z" className="fill-accent" />
      <g className="fill-background">
        <path d="M70 126v-6a50 50 0 0 1 46-50v56ZM170 126v-6a50 50 0 0 0-46-50v56Z" />
        <circle cx="166" cy="212" r="8" />
      </g>
    </svg>
  );
}
