import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/mobile'
import { z } from 'zod'
import { COUNTRIES, type Country, type LocalizedText } from '../vocabulary/index.ts'

const INVALID_PHONE_MESSAGE: LocalizedText = {
	ar: 'اكتب رقم هاتف محمول من إحدى دول سهرة التسع.',
	en: 'Enter a mobile number from one of Sahra’s nine countries.'
}

/** Returns the E.164 form of a mobile number of a supported country, or an empty string. */
const normalizePhone = (text: string, defaultCountry?: Country): string => {
	// A number copied from a contact card carries invisible bidi controls.
	const phone = parsePhoneNumberFromString(text.replace(/\p{Cf}/gu, '').trim(), { defaultCountry, extract: false })
	return phone?.isValid() && COUNTRIES.some(country => country === phone.country) ? phone.number : ''
}

/** Without `defaultCountry`, the number must start with its calling code. */
export const createPhoneSchema = (defaultCountry?: Country): z.ZodString =>
	z
		.string()
		.max(40)
		.overwrite(text => normalizePhone(text, defaultCountry))
		.refine(phone => phone !== '', { params: INVALID_PHONE_MESSAGE })

export const formatCallingCode = (country: Country): string => `+${getCountryCallingCode(country)}`
