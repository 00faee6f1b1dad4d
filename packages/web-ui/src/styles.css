@import "tailwindcss";
@plugin "./theme-plugin.ts";
@source "./";

/* A Table that is too narrow for its columns. The unit is the container's font size. */
@custom-variant stacked (@container (width < 37em));
/* A window with no room for a fixed header or footer. Large text makes any window so. */
@custom-variant short (@media (height < 30rem));
/* A kiosk with a display of about 7 inches or less. */
@custom-variant small-kiosk (@media (width < 640px) or (height < 640px));

@theme {
  /* With large text, spacing and titles grow only as far as the window's width allows. */
  --spacing: clamp(4px, 1vw, 0.25rem);
  --text-2xl: min(1.5rem, 11vw);
  --text-3xl: min(1.875rem, 13vw);
  --text-4xl: min(2.25rem, 13vw);

  --animate-delayed-reveal: delayed-reveal 6s step-end;

  @keyframes delayed-reveal {
    from {
      visibility: hidden;
    }
  }
}

@theme inline {
  /* Removes Tailwind's palette, so that only the design tokens have classes. */
  --color-*: initial;
  --font-sans: var(--font-plus-jakarta-sans), system-ui, sans-serif;
  --shadow-card: 0 4px 14px var(--shadow);
}

@layer base {
  *,
  ::before,
  ::after {
    @apply border-border;
  }

  /* A kiosk screen must fit its display without scrolling, so the display sets its scale. */
  html:has([data-kiosk-screen]) {
    font-size: max(13px, 2vmin);
    overscroll-behavior: none;
  }

  /* The typeface has no Chinese characters. */
  [lang|="zh"] {
    font-family: system-ui, sans-serif;
  }

  body {
    @apply bg-background font-medium text-text wrap-break-word antialiased;
    /* The typeface's own word space is too narrow at small sizes. */
    word-spacing: 0.06em;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-text;
  }

  button,
  input,
  select,
  textarea {
    word-spacing: inherit;
  }

  button:enabled {
    @apply cursor-pointer;
  }
}

@media print {
  /* While a child of the body has this attribute, nothing else is printed. */
  body:has(> [data-print-only]) > :not([data-print-only]) {
    display: none;
  }
}
