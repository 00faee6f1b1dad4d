import { Button } from '@foyer/web-ui/button';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { useLingui } from '@lingui/react';
import { Delete } from 'lucide-react';
import type { ReactElement } from 'react';

const KEY_CLASSES = 'rounded-card px-0 active:bg-accent-subtle';

interface KeypadProps {
  value: string;
  className?: string;
  onChange: (value: string) => void;
}

export function Keypad({ value, className, onChange }: KeypadProps): ReactElement {
  const { i18n } = useLingui();
  function renderDigitKey(digit: string): ReactElement {
    return (
      <Button
        key={digit}
        variant="secondary"
        size="extraLarge"
        className={`${KEY_CLASSES} text-4xl shadow-card`}
        onClick={() => onChange(value + digit)}
      >
        {digit}
      </Button>
    );
  }

  return (
    <fieldset
      aria-label={i18n.t('Keypad')}
      className={mergeClassNames(
        'grid auto-rows-fr grid-cols-3 gap-3 small-kiosk:gap-2',
        className,
      )}
    >
      {[...'123456789'].map(renderDigitKey)}
      <Button
        variant="ghost"
        size="extraLarge"
        className={KEY_CLASSES}
        disabled={value === ''}
        onClick={() => onChange('')}
      >
        {i18n.t('Clear')}
      </Button>
      {renderDigitKey('0')}
      <Button
        variant="ghost"
        size="extraLarge"
        className={`${KEY_CLASSES} [&_svg]:size-8`}
        aria-label={i18n.t('Delete')}
        icon={<Delete aria-hidden />}
        disabled={value === ''}
        onClick={() => onChange(value.slice(0, -1))}
      />
    </fieldset>
  );
}
