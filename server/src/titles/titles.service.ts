import { Injectable } from '@nestjs/common'
import { type Country, type CriticBreakdown, hasTier, type Offer, type Page, type TitleDetail } from '@sahra/contract'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import { mapTitle } from '../catalogue/title.mapper.ts'
import { PreparedStatements } from '../database/prepared-statements.ts'
import type { AuthenticatedUser } from '../http/api-request.ts'
import { AvailabilityService } from '../listings/availability.service.ts'
import { ReviewsService } from '../reviews/reviews.service.ts'
import { computeCriticBreakdown } from './critic-breakdown.ts'

type Synopsis = Pick<TitleDetail, 'synopsisAr' | 'synopsisEn'>

@Injectable()
export class TitlesService {
	constructor(
		private readonly statements: PreparedStatements,
		private readonly catalogue: CatalogueStore,
		private readonly reviews: ReviewsService,
		private readonly availability: AvailabilityService
	) {}

	async getDetail(user: AuthenticatedUser, titleId: string): Promise<TitleDetail> {
		const title = await this.catalogue.requireTitle(titleId)
		const fields = mapTitle(title, user.country)
		const [synopsis, reviews, expertScores, offers, showtimes] = await Promise.all([
			this.getSynopsis(title.id),
			title.scores.length > 0 ? this.reviews.listTitleReviews(user, [title.id]) : [],
			this.reviews.listTitleExpertScores(user, title.id),
			fields.services.length > 0 ? this.availability.listOffers([title.id], user.country, user.serviceIds) : [],
			title.showtimeCountries.includes(user.country) ? this.availability.listShowtimes(title.id, user.country) : []
		])
		const breakdown = hasTier(user.tier, 'pro') ? computeCriticBreakdown(title.scores, user.followedCriticIds) : null
		return {
			...fields,
			...synopsis,
			originalLanguage: title.originalLanguage,
			reviews,
			expertScores,
			offers,
			showtimes,
			breakdown
		}
	}

	async getBreakdown(user: AuthenticatedUser, titleId: string): Promise<CriticBreakdown> {
		const title = await this.catalogue.requireTitle(titleId)
		return computeCriticBreakdown(title.scores, user.followedCriticIds)
	}

	async listOffers(user: AuthenticatedUser, titleId: string, country: Country = user.country): Promise<Page<Offer>> {
		const title = await this.catalogue.requireTitle(titleId)
		return { items: await this.availability.listOffers([title.id], country, user.serviceIds), nextCursor: null }
	}

	private async getSynopsis(titleId: string): Promise<Synopsis> {
		const [synopsis] = await this.statements.query<[Synopsis]>(
			'SELECT synopsis_ar AS "synopsisAr", synopsis_en AS "synopsisEn" FROM titles WHERE id = $1',
			[titleId]
		)
		return synopsis
	}
}
