/*
 * A phone keeps the layout of a covered screen and does not draw it. In a browser the stack would
 * lay the screen out again on every return, and the tabs would draw it beneath the focused one.
 * The selector matches the view that React Navigation puts around each screen.
 */
[aria-hidden='true'][style*='background-color']:has([role='heading']) {
  display: flex !important;
  content-visibility: hidden;
}
