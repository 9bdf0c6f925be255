import { Injectable } from '@nestjs/common'
import { InjectRepository } from '@nestjs/typeorm'
import type { ThemedNight, ThemedNightInput } from '@sahra/contract'
import { uniq } from 'es-toolkit/array'
import { Repository } from 'typeorm'
import { CatalogueStore } from '../catalogue/catalogue.store.ts'
import type { CountedList } from '../experts/status-list.ts'
import { ApiError, type ErrorDefinition, NOT_FOUND } from '../http/api-error.ts'
import { createValidationError } from '../http/validation.pipe.ts'
import { addMilliseconds, Clock, HOUR_MS } from '../platform/clock.ts'
import { ThemedNightEntity } from './themed-night.entity.ts'

/** A `sendAt` up to this far in the past means "now": the editor chose it before finishing the form. */
const SEND_AT_TOLERANCE_MS = HOUR_MS

const ALREADY_SENT: ErrorDefinition = {
	status: 409,
	code: 'already_sent',
	message: { ar: 'أُرسلت هذه السهرة ولا يمكن تعديلها.', en: 'This night has been sent and can no longer be changed.' }
}

const STALE_VERSION: ErrorDefinition = {
	status: 409,
	code: 'version_conflict',
	message: {
		ar: 'عدّل محرّر آخر هذه السهرة. أعد تحميلها ثم حاول مجددًا.',
		en: 'Another editor changed this night. Reload it and try again.'
	}
}

type ThemedNightColumns = Omit<ThemedNightEntity, 'id' | 'sentCountries' | 'version'>

const mapThemedNight = (night: ThemedNightEntity): ThemedNight => ({ ...night, sendAt: night.sendAt.toISOString() })

@Injectable()
export class ThemedNightsService {
	constructor(
		@InjectRepository(ThemedNightEntity) private readonly nights: Repository<ThemedNightEntity>,
		private readonly catalogue: CatalogueStore,
		private readonly clock: Clock
	) {}

	/** Lists the nights, latest `sendAt` first. */
	async listNights({ offset, limit }: { offset: number; limit: number }): Promise<CountedList<ThemedNight>> {
		const order = { sendAt: 'DESC', id: 'DESC' } as const
		const [nights, total] = await this.nights.findAndCount({ order, skip: offset, take: limit })
		return { items: nights.map(mapThemedNight), total }
	}

	async getNight(id: string): Promise<ThemedNight> {
		const night = await this.nights.findOneBy({ id })
		if (!night) throw new ApiError(NOT_FOUND)
		return mapThemedNight(night)
	}

	async createNight(input: ThemedNightInput): Promise<ThemedNight> {
		const { id } = await this.nights.save(await this.validateInput(input))
		return this.getNight(id)
	}

	/** `version` is the version that the editor loaded. */
	async updateNight(id: string, version: number, input: ThemedNightInput): Promise<ThemedNight> {
		const night = await this.getNight(id)
		if (night.sentCountries.length > 0) throw new ApiError(ALREADY_SENT)
		const { affected } = await this.nights.update({ id, version }, await this.validateInput(input))
		if (!affected) throw new ApiError(STALE_VERSION)
		return this.getNight(id)
	}

	/** Cancels the night and withdraws any notices that it has produced. */
	async deleteNight(id: string): Promise<void> {
		await this.nights.delete(id)
	}

	private async validateInput(input: ThemedNightInput): Promise<ThemedNightColumns> {
		const sendAt = new Date(input.sendAt)
		if (addMilliseconds(sendAt, SEND_AT_TOLERANCE_MS) < this.clock.now()) {
			throw createValidationError({ ar: 'sendAt: اختر موعدًا قادمًا', en: 'sendAt: must be in the future' })
		}
		const titles = await Promise.all(input.titleIds.map(titleId => this.catalogue.requireTitle(titleId)))
		return { ...input, sendAt, titleIds: uniq(titles.map(title => title.id)), countries: uniq(input.countries) }
	}
}
