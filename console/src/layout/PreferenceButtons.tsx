import DarkModeIcon from '@mui/icons-material/DarkModeOutlined'
import LightModeIcon from '@mui/icons-material/LightModeOutlined'
import { Button } from '@mui/material'
import type { FC } from 'react'
import { IconButtonWithTooltip, useTranslate } from 'react-admin'
import { usePreferences } from '../preferences'

export const PreferenceButtons: FC = () => {
	const translate = useTranslate()
	const { language, setLanguage, mode, setMode } = usePreferences()
	const otherLanguage = language === 'ar' ? 'en' : 'ar'
	return (
		<>
			<Button lang={otherLanguage} onClick={() => setLanguage(otherLanguage)} sx={{ marginInlineEnd: 'auto' }}>
				{translate('common.otherLanguage')}
			</Button>
			<IconButtonWithTooltip
				label='ra.action.toggle_theme'
				size='large'
				onClick={() => setMode(mode === 'dark' ? 'light' : 'dark')}>
				{mode === 'dark' ? <LightModeIcon fontSize='small' /> : <DarkModeIcon fontSize='small' />}
			</IconButtonWithTooltip>
		</>
	)
}
