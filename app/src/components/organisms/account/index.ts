export * from './CodeForm'
export * from './EmailForm'
export * from './SignInHeader'
