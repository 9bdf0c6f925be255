import {
	countrySchema,
	idSchema,
	type OfferForm,
	offerFormSchema,
	offerRecordSchema,
	serviceIdSchema
} from '@sahra/contract'
import { OfferEntity } from '../../listings/offer.entity.ts'
import type { ResourceDefinition } from '../records/resource-definition.ts'
import { getReferencedTitleLabel, resolveTitle } from '../titles/title-reference.ts'

export const OFFERS_RESOURCE: ResourceDefinition<OfferEntity, OfferForm> = {
	name: 'offers',
	entity: OfferEntity,
	inputSchema: offerFormSchema,
	recordSchema: offerRecordSchema,
	sortFields: ['country', 'serviceId', 'addedAt'],
	filterSchemas: { titleId: idSchema, country: countrySchema, serviceId: serviceIdSchema },
	searchFields: { titleId: 'title' },
	duplicateMessage: {
		ar: 'هذا العمل مسجّل على هذه المنصّة في هذا البلد.',
		en: 'This title already has an offer on this service in this country.'
	},
	getLabel: getReferencedTitleLabel,
	getValues: (input, { catalogue }) => ({ ...input, titleId: resolveTitle(catalogue, input.titleId).id })
}
