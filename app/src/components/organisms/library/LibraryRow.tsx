import { Icon, IconButton, Text } from '@components/atoms'
import { TitleRow } from '@components/molecules'
import { useLibraryEntry } from '@hooks/useLibraryEntry'
import { useFormatter } from '@i18n'
import { EllipsisIcon, HeartIcon } from '@icons'
import { useAppNavigation } from '@navigation'
import { type LibraryList, LIST_DATE_FIELDS, type TitleSummary } from '@sahra/contract'
import type { LocalEntry } from '@store/library'
import { type FC, memo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Stars } from './Stars'
import { SwipeToRemove } from './SwipeToRemove'

interface Props {
	titleId: string
	list: LibraryList
	onRemove: (title: TitleSummary) => void
	onOpenOptions: (title: TitleSummary) => void
}

const EntrySummary: FC<{ entry: LocalEntry; list: LibraryList }> = ({ entry, list }) => {
	const { t } = useTranslation('library')
	const formatter = useFormatter()
	const date = entry[LIST_DATE_FIELDS[list]]
	return (
		<View style={styles.summary}>
			{entry.rating !== null && (
				<View role='img' aria-label={t('starsOutOfFive', { rating: entry.rating })}>
					<Stars value={entry.rating} size={15} />
				</View>
			)}
			{entry.liked && (
				<View role='img' aria-label={t('lists.liked')}>
					<Icon source={HeartIcon} size={14} color='link' isFilled />
				</View>
			)}
			{date !== null && (
				<Text variant='caption' color='textMuted'>
					{formatter.formatDate(date)}
				</Text>
			)}
		</View>
	)
}

/** Subscribes to its own entry, so an edit re-renders this row and not the list. */
export const LibraryRow = memo<Props>(({ titleId, list, onRemove, onOpenOptions }) => {
	const { t } = useTranslation('library')
	const formatter = useFormatter()
	const navigation = useAppNavigation()
	const entry = useLibraryEntry(titleId)
	// The row follows the pointer, so the end of a swipe can also complete a press.
	const hasSwipedRef = useRef(false)
	if (!entry) return null
	const { title } = entry

	return (
		<SwipeToRemove itemId={titleId} onSwipeStart={() => (hasSwipedRef.current = true)} onRemove={() => onRemove(title)}>
			<TitleRow
				title={title}
				onStartShouldSetResponderCapture={() => {
					hasSwipedRef.current = false
					return false
				}}
				onPress={() => {
					if (!hasSwipedRef.current) navigation.push('Title', { titleId })
				}}
				accessibilityActions={[{ name: 'remove', label: t(`removeFrom.${list}`) }]}
				onAccessibilityAction={({ nativeEvent }) => {
					if (nativeEvent.actionName === 'remove') onRemove(title)
				}}
				endAccessory={
					<IconButton
						icon={EllipsisIcon}
						label={t('options', { name: formatter.getTitleName(title) })}
						color='textMuted'
						onPress={() => onOpenOptions(title)}
					/>
				}>
				{list === 'onWatchlist' ? undefined : <EntrySummary entry={entry} list={list} />}
			</TitleRow>
		</SwipeToRemove>
	)
})

const styles = StyleSheet.create(theme => ({
	summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.space.sm, marginTop: 2 }
}))
