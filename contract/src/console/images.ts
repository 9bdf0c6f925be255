import { z } from 'zod'

export const MAX_IMAGE_BYTES = 15 * 1024 * 1024

export const imageKindParamsSchema = z.object({ kind: z.enum(['poster', 'avatar']) })
export type ImageKindParams = z.infer<typeof imageKindParamsSchema>
export type ImageKind = ImageKindParams['kind']

/** `id` is the hexadecimal SHA-256 of the stored content. */
export const imageParamsSchema = z.object({ id: z.string().regex(/^[0-9a-f]{64}$/) })
export type ImageParams = z.infer<typeof imageParamsSchema>

export const uploadedImageSchema = z.object({ url: z.string() })
export type UploadedImage = z.infer<typeof uploadedImageSchema>
