export { Avatar } from './Avatar'
export { ParticleEffect } from './effects/ParticleEffect'
export { Nameplate } from './Nameplate'
export { ThemeBackdrop, ThemeScene } from './ThemeArt'
