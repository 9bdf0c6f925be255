import type { ResourceProps } from 'react-admin'
import { AuditList } from './audit/AuditList'
import { CriticCreate, CriticEdit, CriticList } from './critics/CriticPages'
import { FeedSourceCreate, FeedSourceEdit, FeedSourceList } from './listings/FeedSourcePages'
import { OfferCreate, OfferEdit, OfferList } from './listings/OfferPages'
import { ShowtimeCreate, ShowtimeEdit, ShowtimeList } from './listings/ShowtimePages'
import { CommentList } from './moderation/CommentList'
import { ExpertList } from './moderation/ExpertList'
import { ThemedNightCreate, ThemedNightEdit, ThemedNightList } from './nights/ThemedNightPages'
import { ReviewCreate, ReviewEdit } from './reviews/ReviewForms'
import { ReviewList } from './reviews/ReviewList'
import { DuplicateList } from './titles/DuplicateList'
import { TitleCreate, TitleEdit } from './titles/TitleForms'
import { TitleList } from './titles/TitleList'

export const RESOURCES: ResourceProps[] = [
	{ name: 'reviews', list: ReviewList, create: ReviewCreate, edit: ReviewEdit },
	{ name: 'titles', list: TitleList, create: TitleCreate, edit: TitleEdit },
	{ name: 'duplicates', list: DuplicateList },
	{ name: 'critics', list: CriticList, create: CriticCreate, edit: CriticEdit },
	{ name: 'offers', list: OfferList, create: OfferCreate, edit: OfferEdit },
	{ name: 'showtimes', list: ShowtimeList, create: ShowtimeCreate, edit: ShowtimeEdit },
	{ name: 'feed-sources', list: FeedSourceList, create: FeedSourceCreate, edit: FeedSourceEdit },
	{ name: 'themed-nights', list: ThemedNightList, create: ThemedNightCreate, edit: ThemedNightEdit },
	{ name: 'experts', list: ExpertList },
	{ name: 'comments', list: CommentList },
	{ name: 'audit-entries', list: AuditList }
]
