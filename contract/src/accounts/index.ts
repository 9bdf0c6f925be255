export * from './phone.ts'
export * from './sign-in-methods.ts'
