import type { Language, LocalizedText } from './locale.ts'

/** Labels by serviceId. An offer may name any other service, which is then displayed by its serviceName. */
export const SERVICE_LABELS: ReadonlyMap<string, LocalizedText> = new Map([
	['shahid', { ar: 'شاهد', en: 'Shahid' }],
	['netflix', { ar: 'نتفليكس', en: 'Netflix' }],
	['prime', { ar: 'برايم فيديو', en: 'Prime Video' }],
	['osn', { ar: 'أو إس إن', en: 'OSN+' }],
	['watchit', { ar: 'واتش إت', en: 'Watch It' }],
	['starzplay', { ar: 'ستارزبلاي', en: 'Starzplay' }],
	['disney', { ar: 'ديزني بلس', en: 'Disney+' }],
	['tod', { ar: 'تود', en: 'TOD' }],
	['appletv', { ar: 'آبل تي في', en: 'Apple TV' }],
	['yango', { ar: 'يانغو بلاي', en: 'Yango Play' }],
	['youtube', { ar: 'يوتيوب', en: 'YouTube' }]
])

export const getServiceLabel = (service: { serviceId: string; serviceName: string }, language: Language): string =>
	SERVICE_LABELS.get(service.serviceId)?.[language] ?? service.serviceName
