export { RateLookupScreen as default } from '@/features/rates/rate-lookup-screen.tsx'
