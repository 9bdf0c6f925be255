export * from './ConnectionStrip'
export * from './CrashScreen'
export * from './ToastHost'
