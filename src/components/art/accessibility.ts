import type { AccessibilityProps } from 'react-native'

export interface ArtProps {
  /** Width and height in dp. */
  size?: number
  /** Without a label the image is decorative, and screen readers skip it. */
  label?: string
}

export function getImageAccessibilityProps(label: string | undefined): AccessibilityProps {
  return label === undefined
    ? { 'aria-hidden': true }
    : { accessible: true, role: 'img', 'aria-label': label }
}
