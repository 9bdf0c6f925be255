import { Icon, Text, Touchable } from '@components/atoms'
import { useLibraryEntry } from '@hooks/useLibraryEntry'
import { useFormatter } from '@i18n'
import { BanIcon, BookmarkIcon, EyeIcon, HeartIcon, PinIcon } from '@icons'
import { EMPTY_LIBRARY_STATE, type TitleSummary } from '@sahra/contract'
import { useAppDispatch } from '@store'
import { editEntryWithToast, entryEdited } from '@store/library'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { RatingInput } from './RatingInput'

const TOGGLES = [
	{ field: 'watched', icon: EyeIcon, isFillable: false },
	{ field: 'liked', icon: HeartIcon, isFillable: true },
	{ field: 'onWatchlist', icon: BookmarkIcon, isFillable: true },
	{ field: 'favourite', icon: PinIcon, isFillable: true },
	{ field: 'notInterested', icon: BanIcon, isFillable: false }
] as const

interface Props {
	title: TitleSummary
	/** Called when an edit shows an undo toast, which a containing sheet would cover. */
	onToastShown?: () => void
}

export const LibraryActions: FC<Props> = ({ title, onToastShown }) => {
	const { t } = useTranslation('library')
	const name = useFormatter().getTitleName(title)
	const dispatch = useAppDispatch()
	const entry = useLibraryEntry(title.id) ?? EMPTY_LIBRARY_STATE
	const { rating } = entry

	const toggleField = (field: (typeof TOGGLES)[number]['field']): void => {
		const edit = { title, fields: { [field]: !entry[field] } }
		if (edit.fields.notInterested || edit.fields.watched === false) {
			dispatch(
				editEntryWithToast(edit, t(field === 'watched' ? 'removedFrom.watched' : 'notInterested.hidden', { name }))
			)
			onToastShown?.()
		} else {
			dispatch(entryEdited(edit))
		}
	}

	return (
		<View style={styles.panel}>
			<View style={styles.toggles}>
				{TOGGLES.map(({ field, icon, isFillable }) => (
					<Touchable
						key={field}
						role='checkbox'
						aria-checked={entry[field]}
						aria-label={t(`actions.${field}`)}
						onPress={() => toggleField(field)}
						style={styles.toggle}>
						<View style={styles.iconTile(entry[field])}>
							<Icon source={icon} color={entry[field] ? 'onPrimary' : 'text'} isFilled={isFillable && entry[field]} />
						</View>
						<Text variant='caption' color={entry[field] ? 'link' : 'textMuted'} align='center'>
							{t(`actions.${field}`)}
						</Text>
					</Touchable>
				))}
			</View>
			<View style={styles.rating}>
				<View aria-live='polite' style={styles.ratingTexts}>
					<Text variant='label'>{rating === null ? t('rate') : t('yourRating', { rating })}</Text>
					{rating !== null && (
						<Text variant='caption' color='textMuted'>
							{t(Number.isInteger(rating) ? 'halfStarHint' : 'clearRatingHint')}
						</Text>
					)}
				</View>
				<RatingInput
					rating={rating}
					starSize={32}
					onChange={nextRating => dispatch(entryEdited({ title, fields: { rating: nextRating } }))}
				/>
			</View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	panel: { borderRadius: theme.radius.sheet, backgroundColor: theme.colors.surface },
	toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.xs, paddingVertical: theme.space.xs },
	toggle: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
	iconTile: (isSelected: boolean) => ({
		paddingHorizontal: 11,
		paddingVertical: 6,
		borderRadius: theme.radius.control,
		backgroundColor: isSelected ? theme.colors.primary : theme.colors.surface
	}),
	rating: {
		flexDirection: 'row',
		// The stars wrap above the label, so they stay under the finger when the hint appears.
		flexWrap: 'wrap-reverse',
		alignItems: 'center',
		justifyContent: 'center',
		paddingVertical: theme.space.xs,
		paddingStart: theme.space.md,
		paddingEnd: theme.space.sm,
		borderTopWidth: 1,
		borderTopColor: theme.colors.border
	},
	ratingTexts: { flexGrow: 1, minWidth: 100 }
}))
