import { act, render, screen } from '@testing-library/react-native'
import { createRef, startTransition, Suspense, use, useImperativeHandle, useState } from 'react'
import { Text, View } from 'react-native'

import { ListCell } from '../ListCell'
import { VirtualList } from '../VirtualList'

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }))
jest.useFakeTimers()

const ROWS = Array.from({ length: 50 }, (_, index) => `Row ${index}`)
const PENDING_PROMISE = new Promise(() => {})
const RESIZE_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 300 } } }

function createList(rows, listProps = {}) {
  return <VirtualList data={rows} renderItem={({ item }) => <Text>{item}</Text>} {...listProps} />
}

function getLayoutHandler(rowIndex) {
  const cell = screen.UNSAFE_getAllByType(ListCell).find(({ props }) => props.index === rowIndex)
  return cell.findByType(View).props.onLayout
}

function Suspender() {
  return use(PENDING_PROMISE)
}

/** A render with fewer rows suspends after the list has rendered, so it never commits. */
function ListThatCannotShrink({ ref }) {
  const [rows, setRows] = useState(ROWS)
  useImperativeHandle(ref, () => ({ setRows }))
  return (
    <Suspense>
      {createList(rows)}
      {rows !== ROWS && <Suspender />}
    </Suspense>
  )
}

test('a list fills the screen with rows', () => {
  render(createList(ROWS))
  expect(screen.getByText('Row 7')).toBeOnTheScreen()
})

test('a list does not report its end while it is still adding rows', () => {
  const onEndReached = jest.fn()
  render(createList(ROWS, { onEndReached }))
  expect(onEndReached).not.toHaveBeenCalled()
})

test('a list ignores the layout event of a removed row', () => {
  render(createList(ROWS))
  const handleLayout = getLayoutHandler(5)
  screen.rerender(createList(ROWS.slice(0, 1)))
  expect(() => handleLayout(RESIZE_EVENT)).not.toThrow()
})

test('a list keeps its rows when React abandons a render with fewer', async () => {
  const listRef = createRef()
  render(<ListThatCannotShrink ref={listRef} />)
  await act(async () => startTransition(() => listRef.current.setRows(ROWS.slice(0, 1))))
  act(() => getLayoutHandler(5)(RESIZE_EVENT))
  expect(screen.getByText('Row 5')).toBeOnTheScreen()
})
