import tailwindcss from '@tailwindcss/vite'
import { tanstackStart } from '@tanstack/react-start/plugin/vite'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { createServiceWorkerPlugin } from './src/features/offline/service-worker-plugin.ts'
import { createBrotliPlugin } from './src/features/shell/brotli-plugin.ts'

export default defineConfig({
  plugins: [
    tailwindcss(),
    tanstackStart({
      server: { entry: './website-entry.ts' },
      router: {
        // Loaders are split with their components, to keep their imports out of the entry chunk.
        codeSplittingOptions: { defaultBehavior: [['loader', 'component']] },
      },
    }),
    react(),
    createServiceWorkerPlugin(),
    createBrotliPlugin(),
  ],
  // Inlined fonts would be downloaded with the stylesheet whether or not a page uses them.
  build: { assetsInlineLimit: 0 },
  environments: {
    ssr: {
      build: { rolldownOptions: { output: { entryFileNames: 'server.js' } } },
    },
  },
  server: { watch: { ignored: ['**/mobile/**', '**/dev/phone/**'] } },
})
