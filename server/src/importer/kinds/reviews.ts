import { round } from 'es-toolkit/math'
import { createKeyParser, createNumberParser, createTextParser, parseName, parseWebUrl } from '../cell-parsers.ts'
import { defineField, defineTextField, defineTimestampField, TITLE_REFERENCE_FIELD } from '../fields.ts'
import type { ImportDefinition, Reference } from '../importer.types.ts'

const parseScore = createNumberParser(0, 10)
const parseOneLiner = createTextParser(500)
const parseStatus = createKeyParser({
	draft: { ar: 'مسودة', en: 'Draft' },
	published: { ar: 'منشور', en: 'Published' }
})

/** Matches an external id, or else a name that exactly one critic has. Experts' profiles take no reviews. */
const CRITIC_REFERENCE: Reference = {
	findIds: (manager, externalIds) =>
		manager.query(
			`SELECT * FROM (
				SELECT reference AS "externalId", COALESCE(
					(SELECT id FROM critics WHERE external_id = reference AND user_id IS NULL),
					(SELECT min(id) FROM critics WHERE reference IN (name_ar, name_en) AND user_id IS NULL HAVING count(*) = 1)
				) AS id FROM unnest($1::text[]) AS reference
			) AS matches WHERE id IS NOT NULL`,
			[externalIds]
		),
	notFoundReason: {
		ar: 'لا تطابق أي ناقد. استورد النقّاد أولًا.',
		en: 'matches no critic. Import the critics first.'
	}
}

export const defineReviewsImport = (now: Date): ImportDefinition => ({
	tableName: 'reviews',
	fields: [
		TITLE_REFERENCE_FIELD,
		defineField('criticId', parseName, {
			aliases: ['criticExternalId', 'critic', 'criticName'],
			isKey: true,
			isRequired: true,
			reference: CRITIC_REFERENCE
		}),
		defineField('score', text => round(parseScore(text), 2)),
		defineTextField('oneLinerAr', parseOneLiner),
		defineTextField('oneLinerEn', parseOneLiner),
		defineField('videoUrl', parseWebUrl, { aliases: ['video'] }),
		defineField('status', parseStatus, { defaultSql: `'published'` }),
		defineTimestampField('publishedAt', now, { aliases: ['date'] })
	],
	constraints: [
		{
			conditionSql: 'stored_id IS NULL AND score IS NULL',
			column: 'score',
			message: { ar: 'المراجعة الجديدة تحتاج إلى درجة من 0 إلى 10.', en: 'A new review needs a score from 0 to 10.' }
		}
	],
	labelFields: ['externalId', 'criticId', 'score']
})
