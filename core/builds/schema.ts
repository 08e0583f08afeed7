import { mixed, string } from 'yup'

import { BUILD_NAME_PATTERN, isBuild, isLoadout } from './guards'
import { MAX_BUILD_NAME_LENGTH } from './types'

export const buildNameSchema = string()
  .trim()
  .required('Give the build a name.')
  .max(MAX_BUILD_NAME_LENGTH, `Use at most ${MAX_BUILD_NAME_LENGTH} characters.`)
  .matches(BUILD_NAME_PATTERN, 'Keep the name on one line, without tabs.')

export const loadoutSchema = mixed(isLoadout).required().typeError('${path} is not a valid loadout')

export const buildSchema = mixed(isBuild).required().typeError('${path} is not a valid build')
