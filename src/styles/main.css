@import 'tailwindcss' source('..');
@import '@kardhara/tokens/website-theme.css';
@import '@fontsource/ibm-plex-sans/400.css';
@import '@fontsource/ibm-plex-sans/500.css';
@import '@fontsource/ibm-plex-sans/600.css';
@import '@fontsource/ibm-plex-serif/400.css';
@import '@fontsource/ibm-plex-serif/400-italic.css';
@import '@fontsource/ibm-plex-serif/600.css';
@import '@fontsource/jetbrains-mono/latin-500.css';
@import './motion.css';
@import './base.css';
@import './list-table.css';
@import './reader.css';

@custom-variant collapsed (@container sidebar (width < 8rem));

@theme {
  --font-sans: 'IBM Plex Sans', system-ui, sans-serif;
  --font-serif: 'IBM Plex Serif', Georgia, serif;
  --font-mono: 'JetBrains Mono', ui-monospace, monospace;

  /* The widths at which the reader gains its related rail and its outline. */
  --breakpoint-rail: 68.75rem;
  --breakpoint-outline: 85rem;

  /* The height of the sticky top bar, for whatever sticks beneath it. */
  --spacing-header: 3.25rem;

  /* Shadows are invisible on a dark canvas, so a faint ring marks the edge there. */
  --color-edge: light-dark(#1c1b160a, #ffffff12);
  --color-shade: light-dark(#1c1b161a, #00000066);
  --shadow-card:
    0 0 0 1px var(--color-edge), 0 1px 2px -1px var(--color-shade),
    0 4px 12px -6px var(--color-shade);
  --shadow-raised:
    0 0 0 1px var(--color-edge), 0 2px 8px -2px var(--color-shade),
    0 18px 40px -12px var(--color-shade);
}
