import 'ws'

// ws exports Sender, but @types/ws does not declare it.
declare module 'ws' {
  export const Sender: {
    frame(data: Buffer, options: { fin: boolean; opcode: number }): Buffer[]
  }
}
