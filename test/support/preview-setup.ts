import path from 'node:path'
import { build, mergeConfig } from 'vite'
import { createPreviewConfig } from '../../dev/preview-config.ts'

/** Builds the preview once per run, in development mode so that React's warnings reach the browser console. */
export default async function buildPreview(project) {
	const config = createPreviewConfig('development')
	const outDir = path.resolve('.output', `preview-${project.name}`)
	const input = ['index.html', 'storage.html'].map(name => path.join(config.root, name))
	// The Unistyles Babel plugin disables itself while NODE_ENV is 'test'.
	process.env.NODE_ENV = 'development'
	await build(
		mergeConfig(config, { logLevel: 'error', build: { outDir, emptyOutDir: true, rolldownOptions: { input } } })
	)
	process.env.NODE_ENV = 'test'
	project.provide('previewDirectory', outDir)
}
