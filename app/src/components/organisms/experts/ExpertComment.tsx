import { Tag, Text } from '@components/atoms'
import { Banner } from '@components/molecules'
import { isolateText, useFormatter } from '@i18n'
import { EyeOffIcon, PinIcon } from '@icons'
import type { Review } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export const ExpertComment: FC<NonNullable<Review['expertScore']>> = ({ comment, pinned, isHidden }) => {
	const { t } = useTranslation('experts')
	const { language } = useFormatter()
	if (comment === '') return null

	// Blank lines are dropped, and each paragraph is isolated separately because a line break ends a bidi isolate.
	const paragraphs = comment.split(/\s*\n\s*/).map(paragraph => isolateText(paragraph, language))
	return (
		<View style={styles.comment}>
			{pinned && (
				<View style={styles.tagRow}>
					<Tag label={t('pinned')} icon={PinIcon} />
				</View>
			)}
			<Text>{paragraphs.join('\n')}</Text>
			{isHidden && <Banner icon={EyeOffIcon} message={t('hiddenByEditors')} />}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({ comment: { gap: theme.space.xs }, tagRow: { flexDirection: 'row' } }))
