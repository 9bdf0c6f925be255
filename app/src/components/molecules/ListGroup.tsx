import { Children, type FC, Fragment } from 'react'
import { View, type ViewProps } from 'react-native'
import { Divider } from 'react-native-paper'
import { StyleSheet } from 'react-native-unistyles'

/** Rows on one rounded surface, with dividers between them. */
export const ListGroup: FC<ViewProps> = ({ children, ...props }) => (
	<View {...props} style={styles.group}>
		{Children.toArray(children).map((child, index) => (
			<Fragment key={index}>
				{index > 0 && <Divider />}
				{child}
			</Fragment>
		))}
	</View>
)

const styles = StyleSheet.create(theme => ({
	group: { overflow: 'hidden', borderRadius: theme.radius.sheet, backgroundColor: theme.colors.surface }
}))
