import { createTextParser, parseName, parseWebUrl } from '../cell-parsers.ts'
import { defineField, defineTextField } from '../fields.ts'
import type { ImportDefinition } from '../importer.types.ts'

const parseBio = createTextParser(2000)

export const defineCriticsImport = (): ImportDefinition => ({
	tableName: 'critics',
	fields: [
		defineField('id', parseName, {
			aliases: ['externalId', 'criticId', 'criticExternalId'],
			databaseColumn: 'external_id',
			isKey: true,
			isRequired: true
		}),
		defineTextField('nameAr', parseName, { aliases: ['Arabic name'] }),
		defineTextField('nameEn', parseName, { aliases: ['English name'] }),
		defineTextField('bioAr', parseBio),
		defineTextField('bioEn', parseBio),
		defineField('channelUrl', parseWebUrl, { aliases: ['channel'] }),
		defineField('avatarUrl', parseWebUrl, { aliases: ['avatar'] })
	],
	constraints: [
		{
			conditionSql: 'stored_id IS NULL AND name_ar IS NULL AND name_en IS NULL',
			column: 'nameAr',
			message: { ar: 'الناقد الجديد يحتاج إلى nameAr أو nameEn.', en: 'A new critic needs nameAr or nameEn.' }
		}
	],
	labelFields: ['id', 'nameAr', 'nameEn']
})
