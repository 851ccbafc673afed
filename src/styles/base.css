@layer base {
  :root {
    color-scheme: light dark;
    accent-color: var(--color-accent);
    --sticky-height: calc(var(--spacing-header) + 4.5rem);
  }

  /*
   * Keeps anchors and focused controls clear of the sticky bars. Scroll padding on the root
   * would also move the page whenever a control inside one of those bars took focus.
   */
  main * {
    scroll-margin-top: var(--sticky-height);
  }

  :root[data-theme='light'] {
    color-scheme: light;
  }

  :root[data-theme='dark'] {
    color-scheme: dark;
  }

  *,
  ::before,
  ::after {
    border-color: var(--color-line);
    outline-color: var(--color-accent);
  }

  body {
    @apply bg-shell text-sm wrap-break-word text-ink antialiased;
  }

  body * {
    scrollbar-width: thin;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2;
  }

  button:enabled,
  select:enabled,
  summary {
    cursor: pointer;
  }

  mark {
    @apply rounded-xs bg-warning-tint text-ink;
  }

  .lucide {
    @apply size-4 shrink-0;
  }

  @media print {
    :root,
    :root[data-theme] {
      color-scheme: light;
      font-size: 10.5pt;
    }

    body {
      background: none;
    }
  }

  @page {
    margin: 18mm 16mm;
  }
}

@utility link {
  @apply text-accent underline decoration-accent/40 underline-offset-3 hover:decoration-accent;
}

@utility tab {
  @apply inline-flex min-h-11 shrink-0 items-center gap-1.5 border-b-2 border-transparent px-3 font-medium text-muted -outline-offset-2 transition-colors hover:text-ink aria-selected:border-ink aria-selected:text-ink;
}

@layer components {
  .data-table {
    @apply w-full text-left font-sans text-sm tabular-nums;

    :where(th, td) {
      @apply px-4 py-3 align-top;
    }

    :where(thead th) {
      @apply py-2.5 text-xs font-medium text-muted;
    }

    :where(thead, tbody:not(:last-child), tr:not(:last-child)) {
      @apply border-b;
    }
  }
}

@layer components {
  .floating-panel {
    @apply z-50 max-h-(--radix-popper-available-height) max-w-[calc(100vw-1.5rem)] origin-(--radix-popper-transform-origin) animate-pop-in overflow-y-auto rounded-xl border bg-card shadow-raised outline-none;
  }

  .menu-item {
    @apply flex min-h-9 w-full cursor-pointer items-center gap-2.5 rounded-control px-2.5 text-left -outline-offset-2 hover:bg-ink/6 aria-disabled:cursor-default aria-disabled:opacity-50 aria-selected:bg-ink/6 data-highlighted:bg-ink/6 pointer-coarse:min-h-11;
  }
}

@utility eyebrow {
  @apply text-xs leading-5 font-semibold tracking-wider text-muted uppercase;
}

/* A column that stays beneath the top bar while the page scrolls. */
@utility side-panel {
  --sticky-height: 0;
  @apply sticky top-[calc(var(--spacing-header)+1rem)] max-h-[calc(100dvh-var(--spacing-header)-2.5rem)] print:hidden;
}

@utility chip {
  @apply inline-flex min-h-8 max-w-full shrink-0 items-center gap-1.5 rounded-2xl border bg-card px-3 text-left text-sm transition-colors hover:border-line-strong active:bg-shell disabled:opacity-50 pointer-coarse:min-h-11 pointer-coarse:rounded-3xl pointer-coarse:px-4;

  &:is([aria-pressed='true'], [aria-selected='true']) {
    @apply border-accent bg-accent-tint text-accent;
  }
}
