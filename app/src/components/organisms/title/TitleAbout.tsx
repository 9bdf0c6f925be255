import { Text } from '@components/atoms'
import { Section } from '@components/molecules'
import { useFormatter } from '@i18n'
import type { TitleDetail } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

export const TitleAbout: FC<{ title: TitleDetail }> = ({ title }) => {
	const { t } = useTranslation('title')
	const formatter = useFormatter()
	const synopsis = formatter.selectText({ ar: title.synopsisAr, en: title.synopsisEn })
	const credits = [
		{ label: t('directors'), names: formatter.formatPeople(title.directors, title.directorsAr) },
		{ label: t('cast'), names: formatter.formatPeople(title.cast, title.castAr) }
	].filter(({ names }) => names !== '')
	if (synopsis === '' && credits.length === 0) return null

	return (
		<Section title={t('about')}>
			{synopsis !== '' && <Text>{synopsis}</Text>}
			{credits.map(({ label, names }) => (
				<View key={label}>
					<Text variant='caption' color='textMuted'>
						{label}
					</Text>
					<Text variant='label'>{names}</Text>
				</View>
			))}
		</Section>
	)
}
