import { Button, Spinner } from '@components/atoms'
import { usePullToRefresh } from '@hooks'
import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
	/** Enables pull to refresh. The spinner shows until the returned promise settles. */
	onRefresh?: () => unknown
	isLoadingMore?: boolean
}

const KEEP_SCROLL_OFFSET = { disabled: true }

export const VerticalList = <Item,>({ onRefresh, isLoadingMore, ...props }: Props<Item>): ReactNode => {
	const { t } = useTranslation()
	const listRef = useRef<FlashListRef<Item>>(null)
	const refreshProps = usePullToRefresh(() => onRefresh?.())
	useScrollToTop(listRef)
	// FlashList reports the end only once, so a page that failed to load needs a control.
	const loadMoreButton = props.onEndReached && (
		<Button label={t('showMore')} variant='text' onPress={props.onEndReached} />
	)

	return (
		<FlashList
			ref={listRef}
			keyboardShouldPersistTaps='handled'
			onEndReachedThreshold={1.5}
			maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
			ListFooterComponent={<View style={styles.footer}>{isLoadingMore ? <Spinner /> : loadMoreButton}</View>}
			{...(onRefresh && refreshProps)}
			{...props}
		/>
	)
}

const styles = StyleSheet.create(theme => ({ footer: { paddingVertical: theme.space.md } }))
