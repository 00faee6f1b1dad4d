import { Lock } from 'lucide-react';
import type { ReactElement } from 'react';

/** Says why the kiosk's door is closed or locked down. */
export function DoorNotice({ notice }: { notice: string }): ReactElement {
  return (
    <p
      role="alert"
      className="flex gap-3 rounded-control bg-danger-subtle px-5 py-3 font-semibold small-kiosk:text-base text-danger text-xl"
    >
      <Lock aria-hidden className="h-lh w-6 shrink-0" />
      <span className="wrap-anywhere">{notice}</span>
    </p>
  );
}
