export * from './CriticGrid'
export * from './CriticHeader'
export * from './ReviewCard'
