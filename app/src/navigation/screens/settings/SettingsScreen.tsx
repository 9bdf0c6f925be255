import { ListGroup, ListRow, OptionRow, Screen, ScrollContent } from '@components/molecules'
import { AccountSection } from '@components/organisms/settings'
import { useOpenLink } from '@hooks'
import { useFormatter } from '@i18n'
import {
	BadgeCheckIcon,
	BanIcon,
	BellIcon,
	CrownIcon,
	DownloadIcon,
	EyeOffIcon,
	GlobeIcon,
	InfoIcon,
	LockIcon,
	TvIcon
} from '@icons'
import type { ScreenProps } from '@navigation'
import { COUNTRY_LABELS, LANGUAGES } from '@sahra/contract'
import { useServices } from '@services'
import { useAppDispatch, useAppSelector } from '@store'
import { languageSelected, selectCountry, selectTier } from '@store/session'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'

export const SettingsScreen: FC<ScreenProps<'Settings'>> = ({ navigation }) => {
	const { t } = useTranslation(['settings', 'common', 'onboarding'])
	const { language } = useFormatter()
	const dispatch = useAppDispatch()
	const openLink = useOpenLink()
	const { legalUrls } = useServices()
	const country = useAppSelector(selectCountry)
	const tier = useAppSelector(selectTier)

	return (
		<Screen title={t('title')}>
			<ScrollContent isNarrow>
				<ListGroup>
					<ListRow
						icon={CrownIcon}
						label={t('subscription')}
						value={t(`common:tiers.${tier}`)}
						onPress={() => navigation.navigate('Subscription')}
					/>
					{tier === 'expert' && (
						<ListRow
							icon={BadgeCheckIcon}
							label={t('expertProfile')}
							onPress={() => navigation.navigate('ExpertSettings')}
						/>
					)}
				</ListGroup>
				<ListGroup role='radiogroup' aria-label={t('language')}>
					{LANGUAGES.map(option => (
						<OptionRow
							key={option}
							role='radio'
							label={t(`onboarding:languageNames.${option}`)}
							isSelected={option === language}
							onPress={() => dispatch(languageSelected(option))}
						/>
					))}
				</ListGroup>
				<ListGroup>
					<ListRow
						icon={GlobeIcon}
						label={t('country')}
						value={country ? COUNTRY_LABELS[country][language] : undefined}
						onPress={() => navigation.navigate('CountrySettings')}
					/>
					<ListRow icon={TvIcon} label={t('services')} onPress={() => navigation.navigate('ServiceSettings')} />
					<ListRow
						icon={BellIcon}
						label={t('notifications')}
						onPress={() => navigation.navigate('NotificationSettings')}
					/>
					<ListRow
						icon={DownloadIcon}
						label={t('letterboxd')}
						onPress={() => navigation.navigate('LetterboxdImport')}
					/>
					<ListRow icon={EyeOffIcon} label={t('notInterested')} onPress={() => navigation.navigate('NotInterested')} />
					<ListRow icon={BanIcon} label={t('blocked')} onPress={() => navigation.navigate('BlockedExperts')} />
				</ListGroup>
				<ListGroup>
					<ListRow icon={LockIcon} label={t('privacyPolicy')} onPress={() => openLink(legalUrls.privacyPolicy)} />
					<ListRow icon={InfoIcon} label={t('terms')} onPress={() => openLink(legalUrls.terms)} />
				</ListGroup>
				<AccountSection />
			</ScrollContent>
		</Screen>
	)
}
