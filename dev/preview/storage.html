<!doctype html>
<!-- Exposes the preview's storage without starting the app, so that browser tests can prepare a device. -->
<link rel="icon" href="data:," />
<script type="module">
	import { browserStorage, browserTokenVault } from './services/storage'

	Object.assign(window, { storage: browserStorage, tokenVault: browserTokenVault })
</script>
