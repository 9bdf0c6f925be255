export interface PickedFiles {
	/** A multipart request body with one part for each file. */
	formData: FormData
	byteCount: number
	/** Deletes the temporary copies that `formData` refers to. Call it after the upload. */
	releaseFiles: () => Promise<void>
}

export interface FilePicker {
	/** Lets the user choose files, which become parts named `fieldName`. Resolves with null when the user cancels. */
	pickFiles: (fieldName: string) => Promise<PickedFiles | null>
}
