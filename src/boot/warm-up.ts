import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useForm } from 'react-hook-form'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { prepareSearch } from '../../core/catalog/search'
import { getGearIndex } from '../../core/optimizer'
import { scheduleSteps } from '../features/device/schedule-steps'
import { formatClockTime } from '../features/formatting/dates'

/** First uses that take a frame or more. With inline requires, naming an import loads it. */
const STEPS = [
  () => KeyboardAwareScrollView,
  () => BottomSheetScrollView,
  () => useForm,
  () => formatClockTime(0),
  () => getGearIndex(),
  ...(['skill', 'armor', 'weapon', 'decoration'] as const).map((kind) => () => prepareSearch(kind)),
]

/** Does the work that would otherwise delay a first tap. Returns a function that cancels the rest. */
export function scheduleWarmUp(): () => void {
  return scheduleSteps(STEPS)
}
