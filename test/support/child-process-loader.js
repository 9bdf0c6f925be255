// Vitest compiles TypeScript only inside its own workers. The training process inherits this preload.
if (process.argv[1]?.endsWith('.ts')) await import('@swc-node/register/esm-register')
