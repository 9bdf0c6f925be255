import { Users1799400000001 } from './1799400000001-users.ts'
import { Catalogue1799400000002 } from './1799400000002-catalogue.ts'
import { Listings1799400000003 } from './1799400000003-listings.ts'
import { Library1799400000004 } from './1799400000004-library.ts'
import { Experts1799400000005 } from './1799400000005-experts.ts'
import { Recommendations1799400000006 } from './1799400000006-recommendations.ts'
import { Letterboxd1799400000007 } from './1799400000007-letterboxd.ts'
import { Billing1799400000008 } from './1799400000008-billing.ts'
import { Notifications1799400000009 } from './1799400000009-notifications.ts'
import { Console1799400000010 } from './1799400000010-console.ts'

export const MIGRATIONS = [
	Users1799400000001,
	Catalogue1799400000002,
	Listings1799400000003,
	Library1799400000004,
	Experts1799400000005,
	Recommendations1799400000006,
	Letterboxd1799400000007,
	Billing1799400000008,
	Notifications1799400000009,
	Console1799400000010
]
