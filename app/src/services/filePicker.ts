export type FilePicker = object
