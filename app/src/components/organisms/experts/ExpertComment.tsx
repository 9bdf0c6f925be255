import { Tag, Text } from '@components/atoms'
import { Banner } from '@components/molecules'
import { useFormatter } from '@i18n'
import { EyeOffIcon, PinIcon } from '@icons'
import type { Review } from '@sahra/contract'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { detectTextDirection } from './textDirection'

const removeBlankLines = (text: string): string => text.replace(/\n\s+/g, '\n')

export const ExpertComment: FC<NonNullable<Review['expertScore']>> = ({ comment, pinned, isHidden }) => {
	const { t } = useTranslation('experts')
	const { direction } = useFormatter()
	if (comment === '') return null

	const writingDirection = detectTextDirection(comment) ?? direction
	return (
		<View style={styles.comment}>
			{pinned && (
				<View style={styles.tagRow}>
					<Tag label={t('pinned')} icon={PinIcon} />
				</View>
			)}
			<Text align={writingDirection === direction ? 'start' : 'end'} style={{ writingDirection }}>
				{removeBlankLines(comment)}
			</Text>
			{isHidden && <Banner icon={EyeOffIcon} message={t('hiddenByEditors')} />}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({ comment: { gap: theme.space.xs }, tagRow: { flexDirection: 'row' } }))
