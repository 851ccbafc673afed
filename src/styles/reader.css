@layer base {
  :root {
    --law-scale: 1;
    --law-font: var(--font-serif);
  }

  :root[data-typeface='sans'] {
    --law-font: var(--font-sans);
  }
}

@layer components {
  .law-text {
    --indent: 1rem;
    --max-depth: 3;
    --gutter: 2.1em;
    --margin-rule-offset: 0.625rem;
    font-family: var(--law-font);
    font-size: calc((var(--text-law) - 1px) * var(--law-scale));
    line-height: var(--text-law--line-height);

    @variant sm {
      /* Each level's number lines up with the wording of the level above. */
      --indent: var(--gutter);
      --max-depth: 5;
      --margin-rule-offset: 1rem;
      font-size: calc(var(--text-law) * var(--law-scale));
    }

    @variant print {
      font-size: 11pt;
      line-height: 1.5;
    }
  }

  /* `--depth` is set on each row. */
  .law-row {
    position: relative;
    padding-block: 0.35em;
    padding-left: calc(min(var(--depth, 0), var(--max-depth)) * var(--indent));
    border-radius: 0.25rem;

    &[data-amended]::before {
      content: '';
      position: absolute;
      inset-block: 0.6em;
      left: calc(-1 * var(--margin-rule-offset));
      border-left: 2px solid var(--color-warning-line);
    }

    &:target,
    &[data-arrived] {
      animation: arrive 2.8s ease-in;

      @variant motion-reduce {
        background: var(--color-accent-tint);
      }
    }
  }

  .law-table {
    @apply w-full border-separate border-spacing-0 text-left font-sans leading-normal tabular-nums;
    font-size: 0.8em;

    :where(th, td) {
      @apply border-t px-3 py-2 align-top whitespace-pre-line not-first:border-l;
    }

    :where(:first-child > tr:first-child > *) {
      @apply border-t-0;
    }

    :where(td:first-child, th:first-child) {
      @apply sticky left-0 max-w-[40vw] bg-card print:static;
    }

    :where(th) {
      @apply bg-shell font-medium;
    }
  }
}

@keyframes arrive {
  0%,
  60% {
    background: var(--color-accent-tint);
    box-shadow: 0 0 0 0.375rem var(--color-accent-tint);
  }
}
