import type { ImageKind } from '@sahra/contract'
import { createValidationError } from '../../http/validation.pipe.ts'

const IMAGE_SIZES: Record<ImageKind, { width: number; height: number }> = {
	poster: { width: 600, height: 900 },
	avatar: { width: 320, height: 320 }
}
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp']
const MAX_INPUT_PIXELS = 40_000_000
const JPEG_QUALITY = 82

/** Crops `content` to the size of `kind` and returns a JPEG without metadata. Throws a 422 for unusable content. */
export const resizeImage = async (content: Buffer, kind: ImageKind): Promise<Buffer> => {
	// libvips is loaded on first use, because most server processes never receive an upload.
	const { default: sharp } = await import('sharp')
	sharp.cache(false)
	try {
		const image = sharp(content, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
		const { format } = await image.metadata()
		if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported image format "${format}"`)
		return await image
			.resize(IMAGE_SIZES[kind])
			.flatten({ background: 'white' })
			.jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
			.toBuffer()
	} catch {
		throw createValidationError({
			ar: 'اختر صورة سليمة بصيغة JPEG أو PNG أو WebP لا تتجاوز 40 ميغابكسل.',
			en: 'Choose an intact JPEG, PNG or WebP image of up to 40 megapixels.'
		})
	}
}
