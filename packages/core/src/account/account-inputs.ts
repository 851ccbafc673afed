import { z } from 'zod'
import { APPEARANCE_CHOICES } from '../shell/appearance.ts'
import { createLineSchema } from './member-text.ts'

export const CODE_LENGTH = 6
export const CODE_LIFETIME_MINUTES = 10
export const DISPLAY_NAME_LENGTH = { min: 2, max: 40 }

export const emailSchema = z
  .string()
  .overwrite((email) => email.replace(/[\s\p{Cf}]/gu, '').toLowerCase())
  .max(254, 'account:validation.email')
  .pipe(z.email('account:validation.email'))

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s\p{Cf}-]/gu, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'account:validation.code')

export const emailInput = z.object({ email: emailSchema })
export const codeInput = z.object({ code: codeSchema })
export const verifyCodeInput = emailInput.extend(codeInput.shape)

export const displayNameInput = z.object({
  displayName: createLineSchema(
    DISPLAY_NAME_LENGTH,
    'account:validation.displayName',
    // Display names are public, and autofill often offers the e-mail address.
  ).refine((name) => !name.includes('@'), 'account:validation.nameIsEmail'),
})

export const appearanceInput = z.object({
  textSize: z.enum(APPEARANCE_CHOICES.textSize),
  typeface: z.enum(APPEARANCE_CHOICES.typeface),
  theme: z.enum(APPEARANCE_CHOICES.theme),
})
