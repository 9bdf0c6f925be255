import type { FilePicker } from '@services'

export const browserFilePicker: FilePicker = {}
