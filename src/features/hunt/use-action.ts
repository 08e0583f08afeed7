import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { showErrorToast } from '../connection'

export type Action<Input = void> = UseMutationResult<void, unknown, Input>

/** A mutation of several steps, whose failure shows as a toast. */
export function useAction<Input = void>(run: (input: Input) => Promise<void>): Action<Input> {
  return useMutation({ mutationFn: run, onError: showErrorToast })
}
