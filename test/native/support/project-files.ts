import { readFileSync } from 'node:fs'
import path from 'node:path'
import { XMLParser } from 'fast-xml-parser'
import plist from 'plist'

const REPEATED_TAGS = ['color', 'intent-filter', 'category', 'uses-permission']
const xmlParser = new XMLParser({
	ignoreAttributes: false,
	attributeNamePrefix: '',
	isArray: name => REPEATED_TAGS.includes(name)
})

export const resolveAppPath = (...segments) => path.join(__dirname, '../../../app', ...segments)

export const readAppFile = relativePath => readFileSync(resolveAppPath(relativePath), 'utf8')

/** Throws when the file is not well-formed XML. */
export const parseXmlFile = relativePath => xmlParser.parse(readAppFile(relativePath), true)

export const parsePlistFile = relativePath => plist.parse(readAppFile(relativePath))
