import { screen } from '@testing-library/react-native'
import { getStyle } from 'react-native-css-interop/test'

const TEXT_CONTAINERS = ['Text', 'TextInput']
/** Lucide's own classes carry no style, and phones draw no focus outline to remove. */
const BROWSER_ONLY_CLASS_PATTERN = /^lucide|^outline-none$/

function listClassNames({ className, contentContainerClassName }) {
  const names = [className, contentContainerClassName].join(' ').match(/\S+/g) ?? []
  return names.filter((name) => !BROWSER_ONLY_CLASS_PATTERN.test(name))
}

function listHostFaults({ type, props, children }) {
  const strings = children.filter((child) => typeof child === 'string')
  return [
    ...(TEXT_CONTAINERS.includes(type) ? [] : strings).map((text) => `"${text}" is outside Text`),
    ...listClassNames(props).map((name) => `NativeWind does not apply "${name}" to ${type}`),
  ]
}

function isClassDropped(className) {
  const ruleSet = getStyle(className)
  const isVendorPrefixed = ({ property }) => property.startsWith('-')
  return !ruleSet || !(ruleSet.warnings ?? []).every(isVendorPrefixed)
}

/** Lists what is wrong in the mounted tree on a phone, though a browser accepts it. */
export function listRenderingFaults() {
  const elements = screen.UNSAFE_root.findAll(() => true)
  const classNames = new Set(elements.flatMap(({ props }) => listClassNames(props)))
  return [
    ...elements.filter(({ type }) => typeof type === 'string').flatMap(listHostFaults),
    ...[...classNames].filter(isClassDropped).map((name) => `NativeWind drops the class "${name}"`),
  ]
}
