import { z } from 'zod'
import { idSchema, timestampSchema, webUrlSchema } from '../common/index.ts'
import { AGE_RATINGS, GENRES, TITLE_TYPES, TONES } from '../vocabulary/index.ts'
import { createNumberField, createOptionalField, createSetField, createTextField } from './form-fields.ts'
import { versionedRecordSchema } from './records.ts'

export const MAX_CATALOGUE_NAME_LENGTH = 300
const MAX_NAME_COUNT = 200
const MAX_PARAGRAPH_LENGTH = 5000
const MAX_ONE_LINER_LENGTH = 500

const NAME_REQUIRED = { ar: 'اكتب الاسم بإحدى اللغتين على الأقل', en: 'Give a name in at least one language' }

const nameField = createTextField(MAX_CATALOGUE_NAME_LENGTH)
const peopleField = z.array(nameField).max(MAX_NAME_COUNT).default([])
const identifierField = createOptionalField(z.string().max(MAX_CATALOGUE_NAME_LENGTH))

/** Drops empty rows and stores a person who has only an Arabic name in `names`, which is the list of record. */
const alignPeople = (names: string[], arabicNames: string[]): [string[], string[]] => {
	const people = Array.from({ length: Math.max(names.length, arabicNames.length) }, (_value, index) =>
		[names[index], arabicNames[index]].filter(Boolean)
	).filter(spellings => spellings.length > 0)
	const alignedArabicNames = people.map(([, arabicName = '']) => arabicName)
	return [people.map(([name]) => name), alignedArabicNames.some(Boolean) ? alignedArabicNames : []]
}

const titleFieldsSchema = z.object({
	type: z.enum(TITLE_TYPES),
	titleAr: nameField,
	titleEn: nameField,
	aliases: createSetField(z.string().trim().min(1).max(MAX_CATALOGUE_NAME_LENGTH), MAX_NAME_COUNT),
	year: createOptionalField(createNumberField(z.number().int().min(1870).max(2100))),
	genres: createSetField(z.enum(GENRES), GENRES.length),
	tone: createSetField(z.enum(TONES), TONES.length),
	directors: peopleField,
	directorsAr: peopleField,
	cast: peopleField,
	castAr: peopleField,
	synopsisAr: createTextField(MAX_PARAGRAPH_LENGTH),
	synopsisEn: createTextField(MAX_PARAGRAPH_LENGTH),
	runtime: createOptionalField(createNumberField(z.number().int().min(1).max(6000))),
	ageRating: createOptionalField(z.enum(AGE_RATINGS)),
	originalLanguage: createOptionalField(
		z
			.string()
			.toLowerCase()
			.regex(/^[a-z]{2}$/)
	),
	posterUrl: createOptionalField(webUrlSchema),
	externalId: identifierField,
	letterboxdSlug: identifierField
})

export const titleFormSchema = titleFieldsSchema
	.refine(title => title.titleAr || title.titleEn, { path: ['titleAr'], params: NAME_REQUIRED })
	.overwrite(title => {
		const [directors, directorsAr] = alignPeople(title.directors, title.directorsAr)
		const [cast, castAr] = alignPeople(title.cast, title.castAr)
		return { ...title, directors, directorsAr, cast, castAr }
	})
export type TitleForm = z.infer<typeof titleFormSchema>

export const titleRecordSchema = versionedRecordSchema.extend({
	...titleFieldsSchema.shape,
	appRating: z.number().nullable(),
	removedAt: timestampSchema.nullable(),
	mergedIntoId: idSchema.nullable()
})
export type TitleRecord = z.infer<typeof titleRecordSchema>

const criticFieldsSchema = z.object({
	nameAr: nameField,
	nameEn: nameField,
	bioAr: createTextField(MAX_PARAGRAPH_LENGTH),
	bioEn: createTextField(MAX_PARAGRAPH_LENGTH),
	channelUrl: createOptionalField(webUrlSchema),
	avatarUrl: createOptionalField(webUrlSchema),
	externalId: identifierField
})

export const criticFormSchema = criticFieldsSchema.refine(critic => critic.nameAr || critic.nameEn, {
	path: ['nameAr'],
	params: NAME_REQUIRED
})
export type CriticForm = z.infer<typeof criticFormSchema>

export const criticRecordSchema = versionedRecordSchema.extend({
	...criticFieldsSchema.shape,
	/** Set on the profile of a Cinema Expert. */
	userId: z.uuid().nullable()
})
export type CriticRecord = z.infer<typeof criticRecordSchema>

export const reviewStatusSchema = z.enum(['published', 'draft'])

const reviewFieldsSchema = z.object({
	criticId: idSchema,
	videoUrl: createOptionalField(webUrlSchema),
	titleId: idSchema,
	score: createNumberField(
		z
			.number()
			.min(0)
			.max(10)
			.overwrite(score => Math.round(score * 100) / 100)
	),
	oneLinerAr: createTextField(MAX_ONE_LINER_LENGTH),
	oneLinerEn: createTextField(MAX_ONE_LINER_LENGTH),
	status: reviewStatusSchema.default('published')
})

export const reviewFormSchema = reviewFieldsSchema.refine(
	review => review.status === 'draft' || review.oneLinerAr || review.oneLinerEn,
	{
		path: ['oneLinerAr'],
		params: { ar: 'اكتب الخلاصة بإحدى اللغتين قبل النشر', en: 'Write a one-liner in either language to publish' }
	}
)
export type ReviewForm = z.infer<typeof reviewFormSchema>

export const reviewRecordSchema = versionedRecordSchema.extend({
	...reviewFieldsSchema.shape,
	publishedAt: timestampSchema
})
export type ReviewRecord = z.infer<typeof reviewRecordSchema>
