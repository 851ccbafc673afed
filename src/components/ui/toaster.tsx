import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'
import { Toaster } from 'sonner'

const root = createRoot(
  document.body.appendChild(document.createElement('div')),
)

// The toaster must have subscribed before the importer shows its first toast.
flushSync(() =>
  root.render(
    <Toaster
      position="bottom-center"
      className="print:hidden"
      toastOptions={{
        unstyled: true,
        classNames: {
          toast:
            'pointer-events-auto flex min-h-12 w-full items-center justify-between gap-3 rounded-xl bg-ink px-4 py-1 font-sans text-sm text-inverse shadow-raised',
          actionButton:
            'min-h-11 shrink-0 px-2 font-semibold underline underline-offset-3',
        },
      }}
    />,
  ),
)

export { toast } from 'sonner'
