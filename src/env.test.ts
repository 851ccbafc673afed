import { expect, it } from 'vitest'
import { LOCAL_ENVIRONMENT } from '../dev/local-backend.ts'
import { parseCommandSettings, parseServerSettings } from './env.ts'

const DATABASE_URL = 'postgres://localhost/kardhara'

it('names every missing setting and says what to give it', () => {
  expect(() => parseServerSettings({})).toThrow(
    /DATABASE_URL: Set it.*PUBLIC_URL: Set it.*SESSION_SECRET: Set it.*SMTP_URL: Set it.*MAIL_FROM: Set it/s,
  )
})

it('refuses a short session secret', () => {
  expect(() =>
    parseServerSettings({
      ...LOCAL_ENVIRONMENT,
      DATABASE_URL,
      SESSION_SECRET: 'short',
    }),
  ).toThrow(/SESSION_SECRET/)
})

it('takes an empty variable as unset', () => {
  expect(
    parseServerSettings({ ...LOCAL_ENVIRONMENT, DATABASE_URL, PORT: '' }).PORT,
  ).toBe(3000)
})

it('asks a command for the database alone', () => {
  expect(parseCommandSettings({ DATABASE_URL }).DATABASE_URL).toBe(DATABASE_URL)
})
