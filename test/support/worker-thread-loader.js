import { isMainThread } from 'node:worker_threads'

// Vitest compiles TypeScript only for the main thread. Worker threads that the server starts inherit this preload.
if (!isMainThread) await import('@swc-node/register/esm-register')
