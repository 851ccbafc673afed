/* A table whose rows each open one item. In a narrow column, the cells stack. */
@layer components {
  .list-table {
    @apply @container;

    tbody tr {
      @apply relative transition-colors hover:bg-ink/3;
    }

    a::after {
      @apply absolute inset-0 content-[''];
    }

    button {
      @apply relative;
    }

    @container (width < 44rem) {
      thead {
        @apply sr-only;
      }

      tbody tr {
        @apply flex flex-wrap items-center gap-x-3 gap-y-1.5 px-4 py-3;
      }

      td {
        @apply p-0 empty:hidden has-[a]:basis-full;
      }
    }
  }
}
