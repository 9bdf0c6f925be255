export * from './CriticScreen'
export * from './CriticsScreen'
export * from './FeedScreen'
