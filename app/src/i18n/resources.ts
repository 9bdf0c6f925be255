import type { Language } from '@sahra/contract'
import { mapValues } from 'es-toolkit/object'
import { account } from './strings/account'
import { common } from './strings/common'
import { critics } from './strings/critics'
import { experts } from './strings/experts'
import { home } from './strings/home'
import { letterboxd } from './strings/letterboxd'
import { library } from './strings/library'
import { listings } from './strings/listings'
import { notifications } from './strings/notifications'
import { onboarding } from './strings/onboarding'
import { search } from './strings/search'
import { settings } from './strings/settings'
import { subscription } from './strings/subscription'
import { taste } from './strings/taste'
import { title } from './strings/title'
import { tonight } from './strings/tonight'

const NAMESPACES = {
	account,
	common,
	critics,
	experts,
	home,
	letterboxd,
	library,
	listings,
	notifications,
	onboarding,
	search,
	settings,
	subscription,
	taste,
	title,
	tonight
}

type Resources<Selected extends Language> = { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name][Selected] }

const selectResources = <Selected extends Language>(language: Selected): Resources<Selected> =>
	mapValues(NAMESPACES, strings => strings[language]) as Resources<Selected>

export const resources = { ar: selectResources('ar'), en: selectResources('en') }
