import type { Language, LocalizedText } from '@sahra/contract'
import { mapValues, toMerged } from 'es-toolkit/object'
import polyglotI18nProvider from 'ra-i18n-polyglot'
import englishMessages from 'ra-language-english'
import type { I18nProvider } from 'react-admin'
import { FIELD_MESSAGES, HINT_MESSAGES } from './fieldMessages'
import { PAGE_MESSAGES } from './pageMessages'
import { REACT_ADMIN_ARABIC } from './reactAdminArabic'
import { RESOURCE_MESSAGES } from './resourceMessages'
import { VALUE_MESSAGES } from './valueMessages'

interface MessageTree {
	[key: string]: MessageTree | LocalizedText
}

const REACT_ADMIN_MESSAGES = {
	ar: REACT_ADMIN_ARABIC,
	en: toMerged(englishMessages, {
		ra: {
			auth: { logout: 'Sign out', auth_check_error: 'Sign in to continue' },
			message: { invalid_form: 'Check the marked fields' },
			notification: {
				created: 'Added',
				updated: 'Saved',
				deleted: 'Deleted',
				http_error: 'Could not reach the server. Check your connection and try again.'
			}
		}
	})
}

const CONSOLE_MESSAGES: MessageTree = {
	...PAGE_MESSAGES,
	resources: RESOURCE_MESSAGES,
	fields: FIELD_MESSAGES,
	hints: HINT_MESSAGES,
	values: VALUE_MESSAGES
}

const isLocalizedText = (node: MessageTree | LocalizedText): node is LocalizedText => typeof node.ar === 'string'

const selectMessages = (tree: MessageTree, language: Language): object =>
	mapValues(tree, node => (isLocalizedText(node) ? node[language] : selectMessages(node, language)))

const createProvider = (language: Language): I18nProvider =>
	polyglotI18nProvider(
		() => ({ ...REACT_ADMIN_MESSAGES[language], ...selectMessages(CONSOLE_MESSAGES, language) }),
		language
	)

export const I18N_PROVIDERS = { ar: createProvider('ar'), en: createProvider('en') }
