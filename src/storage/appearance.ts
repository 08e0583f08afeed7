import { string } from 'yup'

import { defineStoredValue } from './stored-value'

const COLOR_MODE_PREFERENCES = ['system', 'light', 'dark'] as const
export type ColorModePreference = (typeof COLOR_MODE_PREFERENCES)[number]

export const storedColorMode = defineStoredValue({
  key: 'color-mode',
  version: 1,
  schema: string().oneOf(COLOR_MODE_PREFERENCES).required(),
})
