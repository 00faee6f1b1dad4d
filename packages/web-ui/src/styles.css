@import "tailwindcss";

@plugin "./theme-plugin.ts";

@source "./";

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

  body {
    @apply bg-background font-medium text-text wrap-break-word antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-text;
  }

  button:enabled {
    @apply cursor-pointer;
  }
}
