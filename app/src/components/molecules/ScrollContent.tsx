import type { FC, PropsWithChildren } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { StyleSheet } from 'react-native-unistyles'

interface Props extends PropsWithChildren {
	/** Limits the column to the width of a form on tablets. */
	isNarrow?: boolean
}

/** Leaves room for a field's error and the submit button above the keyboard. */
const KEYBOARD_OFFSET = 130
const CONTENT_CONTAINER_STYLE = { flexGrow: 1 }

/** A padded, scrolling column that keeps the focused field above the keyboard. */
export const ScrollContent: FC<Props> = ({ isNarrow, children }) => (
	<KeyboardAwareScrollView
		bottomOffset={KEYBOARD_OFFSET}
		keyboardShouldPersistTaps='handled'
		contentContainerStyle={CONTENT_CONTAINER_STYLE}>
		<View style={[styles.content, isNarrow && styles.narrowContent]}>{children}</View>
	</KeyboardAwareScrollView>
)

const styles = StyleSheet.create(theme => ({
	content: { flexGrow: 1, gap: theme.space.lg, padding: theme.space.lg, paddingTop: theme.space.sm },
	narrowContent: { width: '100%', maxWidth: theme.maxFormWidth, alignSelf: 'center' }
}))
