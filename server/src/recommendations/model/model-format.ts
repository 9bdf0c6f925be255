import { Deserializer, Serializer } from 'node:v8'
import type { TasteModel } from './taste-model.ts'

export const serializeModel = (model: TasteModel): Buffer => {
	const serializer = new Serializer()
	serializer.writeHeader()
	serializer.writeValue(model)
	return serializer.releaseBuffer()
}

/** Unlike `v8.deserialize`, this copies every typed array, so the model does not keep `data` in memory. */
export const deserializeModel = (data: Buffer): TasteModel => {
	const deserializer = new Deserializer(data)
	deserializer.readHeader()
	return deserializer.readValue() as TasteModel
}
